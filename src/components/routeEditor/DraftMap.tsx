import { useMemo } from 'react';
import type { Coordinates } from '../../api/generated';
import { useServices } from '../../services';
import type { MapLine, MapMarker, MapViewProps } from '../../services/map';
import { findPointAlongLine, simplifyLine } from '../../utils/routeLine';
import { RouteDot } from '../routes/RouteDot';
import {
  isSamePosition,
  listResolvedPositions,
  type RouteDraft,
} from './routeDraft';

interface DraftMapProps extends Pick<
  MapViewProps,
  'bounds' | 'padding' | 'onPress'
> {
  draft: RouteDraft;
  points: Coordinates[];
  /** The fraction of the distance that is touched in the elevation chart. */
  cursorFraction: number | null;
  onStartPress?: () => void;
}

/** Draws the resolved legs as a solid line and the pending ones as a dashed line. */
export function DraftMap({
  draft,
  points,
  cursorFraction,
  onStartPress,
  ...mapProps
}: DraftMapProps) {
  const { MapView } = useServices();
  const resolvedLine = useMemo(() => simplifyLine(points), [points]);
  const resolvedPositions = listResolvedPositions(draft);
  const pendingPositions = draft.pendingWaypoints.map(
    waypoint => waypoint.coordinates,
  );

  const lines: MapLine[] = [
    { id: 'resolved', points: resolvedLine },
    {
      id: 'pending',
      points: [...resolvedPositions.slice(-1), ...pendingPositions],
      isDashed: true,
    },
  ].filter(line => line.points.length >= 2);

  // A waypoint that closes the loop would cover the start's marker.
  const markedPositions = [...resolvedPositions, ...pendingPositions].filter(
    (position, index, [start]) =>
      index === 0 || !isSamePosition(position, start),
  );
  const markers: MapMarker[] = markedPositions.map((coordinates, index) => ({
    id: `waypoint-${index}`,
    coordinates,
    label: index === 0 ? 'Start' : `Point ${index + 1}`,
    content: <RouteDot isFilled={index === 0} />,
    onPress: index === 0 ? onStartPress : undefined,
  }));
  if (cursorFraction !== null && points.length >= 2) {
    markers.push({
      id: 'cursor',
      coordinates: findPointAlongLine(points, cursorFraction),
      label: 'Position on the elevation profile',
      content: <RouteDot isFilled />,
    });
  }

  return <MapView {...mapProps} lines={lines} markers={markers} />;
}
