import { useMemo } from 'react';
import type { RunDetail } from '../../api/generated';
import { useServices } from '../../services';
import type { MapMarker, MapPadding } from '../../services/map';
import {
  computeBoundsAround,
  computeBoundsOfPoints,
} from '../../utils/mapBounds';
import { decodeLine, findPointAlongLine } from '../../utils/routeLine';
import { MapPin } from '../common/MapPin';
import { RouteDot } from '../routes/RouteDot';

export const MEETING_POINT_RADIUS_M = 400;

interface RunMapProps {
  run: RunDetail;
  padding?: MapPadding;
  isInteractive: boolean;
  /** The fraction of the route's length to mark. */
  markedFraction: number | null;
}

/** The meeting point and the route. It fills its parent. */
export function RunMap({
  run,
  padding,
  isInteractive,
  markedFraction,
}: RunMapProps) {
  const { MapView } = useServices();
  const { lat, lng } = run;
  const line = run.route?.line;
  const points = useMemo(() => (line ? decodeLine(line) : null), [line]);
  const bounds = useMemo(
    () =>
      points
        ? computeBoundsOfPoints([...points, { lat, lng }])
        : computeBoundsAround({ lat, lng }, MEETING_POINT_RADIUS_M),
    [points, lat, lng],
  );

  const markers: MapMarker[] = [
    {
      id: points ? 'meetingDot' : 'meetingPin',
      coordinates: { lat, lng },
      label: `Meeting point: ${run.meetingLabel}`,
      content: points ? <RouteDot /> : <MapPin symbol="flag-variant" />,
    },
  ];
  if (points && markedFraction !== null) {
    markers.push({
      id: 'markedPoint',
      coordinates: findPointAlongLine(points, markedFraction),
      label: 'Selected point on the route',
      content: <RouteDot isFilled />,
    });
  }

  return (
    <MapView
      bounds={bounds}
      padding={padding}
      markers={markers}
      lines={points ? [{ id: 'route', points }] : []}
      isInteractive={isInteractive}
    />
  );
}
