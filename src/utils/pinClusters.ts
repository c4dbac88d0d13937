import Supercluster from 'supercluster';
import type { Coordinates, DiscoverPin } from '../api/generated';
import type { MapBounds } from '../services/map';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 44;
const MAX_CLUSTER_ZOOM = 17;
const WORLD: [number, number, number, number] = [-180, -85, 180, 85];

export interface PinCluster {
  coordinates: Coordinates;
  resultCount: number;
  pins: DiscoverPin[];
}

/** Returns the Web Mercator zoom level at which bounds fill a map that is mapWidth points wide. */
export function computeZoom(
  { west, east }: MapBounds,
  mapWidth: number,
): number {
  return Math.round(Math.log2((360 * mapWidth) / (TILE_SIZE * (east - west))));
}

/** Merges the pins that would overlap at zoom. */
export function clusterPins(pins: DiscoverPin[], zoom: number): PinCluster[] {
  const index = new Supercluster<DiscoverPin>({
    radius: CLUSTER_RADIUS,
    extent: TILE_SIZE,
    maxZoom: MAX_CLUSTER_ZOOM,
  });
  index.load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );
  return index.getClusters(WORLD, zoom).map(({ properties, geometry }) => {
    const memberPins =
      'cluster_id' in properties
        ? index
            .getLeaves(properties.cluster_id, Infinity)
            .map(leaf => leaf.properties)
        : [properties];
    const [lng, lat] = geometry.coordinates;
    return {
      coordinates: { lat, lng },
      resultCount: memberPins.reduce((sum, pin) => sum + pin.resultCount, 0),
      pins: memberPins,
    };
  });
}
