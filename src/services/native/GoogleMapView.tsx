import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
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
import type { MapBounds, MapMarker, MapViewProps } from '../map';

const CENTRE_ANCHOR = { x: 0.5, y: 0.5 };
// The unit is metres on iOS and pixels on Android.
const DASH_PATTERN = Platform.OS === 'ios' ? [30, 30] : [16, 16];
const CAMERA_ANIMATION_MS = 400;
const MARKER_DRAWING_MS = 1_000;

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
  const [isMapReady, setIsMapReady] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  const hasFittedBoundsRef = useRef(false);
  // Android drops camera commands before the map is ready, and throws while it has no size.
  const canMoveCamera = isMapReady && hasSize;

  // The first fit is needed too, because initialRegion is applied without the padding.
  useEffect(() => {
    if (canMoveCamera) {
      const durationMs = hasFittedBoundsRef.current ? CAMERA_ANIMATION_MS : 0;
      mapRef.current?.animateToRegion(toRegion(bounds), durationMs);
      hasFittedBoundsRef.current = true;
    }
  }, [bounds, canMoveCamera]);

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
      onMapReady={() => setIsMapReady(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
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
      {markers.map((marker, index) => (
        <GoogleMarker
          key={marker.id}
          marker={marker}
          zIndex={index}
          onPress={marker.onPress ?? (() => onPress?.(marker.coordinates))}
        />
      ))}
    </MapView>
  );
}

interface GoogleMarkerProps {
  marker: MapMarker;
  zIndex: number;
  onPress: () => void;
}

function GoogleMarker({ marker, zIndex, onPress }: GoogleMarkerProps) {
  // While it tracks view changes, iOS redraws a marker's bitmap on every frame.
  const [isDrawing, setIsDrawing] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawing(false), MARKER_DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTRE_ANCHOR}
      accessibilityLabel={marker.label}
      zIndex={zIndex}
      tracksViewChanges={isDrawing}
      // On iOS, a marker's press otherwise also reaches the map's onPress.
      stopPropagation
      onPress={() => onPress()}
    >
      {marker.content}
    </Marker>
  );
}
