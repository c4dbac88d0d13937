import type { Palette } from './colors';

/** Returns the Google Maps style for colors: quiet ground, parks and water, no businesses. */
export function buildMapStyle(colors: Palette) {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.mapLand }] },
    { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
    {
      elementType: 'labels.text.fill',
      stylers: [{ color: colors.onSurfaceVariant }],
    },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.mapLand }] },
    { featureType: 'poi.business', stylers: [{ visibility: 'off' }] },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: colors.mapPark }],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{ color: colors.mapRoad }],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{ color: colors.mapWater }],
    },
  ];
}
