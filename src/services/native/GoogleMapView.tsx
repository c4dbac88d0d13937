import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
  type Region,
} from 'react-native-maps';
import type { Coordinates } from '../../api/generated';
import { buildMapStyle } from '../../styles/mapStyle';
import { useAppTheme } from '../../styles/theme';
import type { MapBounds, MapViewProps } from '../map';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
const DASH_PATTERN = [8, 8];

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion({ south, west, north, east }: MapBounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

function toBounds({
  latitude,
  longitude,
  latitudeDelta,
  longitudeDelta,
}: Region): MapBounds {
  return {
    south: latitude - latitudeDelta / 2,
    west: longitude - longitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    east: longitude + longitudeDelta / 2,
  };
}

export function GoogleMapView({
  bounds,
  padding,
  markers = [],
  lines = [],
  isInteractive = true,
  onPress,
  onBoundsChange,
}: MapViewProps) {
  const { colors } = useAppTheme();
  const mapRef = useRef<MapView>(null);
  const mapStyle = useMemo(() => buildMapStyle(colors), [colors]);

  useEffect(() => {
    mapRef.current?.animateToRegion(toRegion(bounds));
  }, [bounds]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle}
      initialRegion={toRegion(bounds)}
      mapPadding={padding}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChangeComplete={region => onBoundsChange?.(toBounds(region))}
    >
      {lines.map(line => (
        <Polyline
          key={line.id}
          coordinates={line.points.map(toLatLng)}
          strokeColor={colors.accentForeground}
          strokeWidth={4}
          lineDashPattern={line.isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {markers.map(marker => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker.coordinates)}
          anchor={CENTRE_ANCHOR}
          accessibilityLabel={marker.label}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
