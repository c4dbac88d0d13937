import { useMemo } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { Coordinates } from '../../api/generated';
import { useServices } from '../../services';
import type { MapMarker } from '../../services/map';
import { computeBoundsOfPoints } from '../../utils/mapBounds';
import { findPointAlongLine } from '../../utils/routeLine';
import { MapPin } from '../common/MapPin';
import { RouteDot } from './RouteDot';

interface RouteMapProps {
  /** Memoize it: the map fits a new array again. */
  points: Coordinates[];
  /** The elevation chart's cursor, as a fraction of the distance. */
  cursorFraction: number | null;
  isInteractive: boolean;
  style: StyleProp<ViewStyle>;
}

export function RouteMap({
  points,
  cursorFraction,
  isInteractive,
  style,
}: RouteMapProps) {
  const { MapView } = useServices();
  const { width } = useWindowDimensions();
  const bounds = useMemo(() => computeBoundsOfPoints(points), [points]);
  const lines = useMemo(() => [{ id: 'route', points }], [points]);
  const markers: MapMarker[] = [
    {
      id: 'start',
      label: 'Start',
      coordinates: points[0],
      content: <MapPin symbol="flag-variant" />,
    },
  ];
  if (cursorFraction !== null) {
    markers.push({
      id: 'cursor',
      label: 'Selected point',
      coordinates: findPointAlongLine(points, cursorFraction),
      content: <RouteDot isFilled />,
    });
  }
  return (
    <View style={style}>
      {/* The key fits the route again in a resized window, as on a folding phone. */}
      <MapView
        key={width}
        bounds={bounds}
        lines={lines}
        markers={markers}
        isInteractive={isInteractive}
      />
    </View>
  );
}
