import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { radii } from '../../styles/tokens';
import { simplifyLine } from '../../utils/routeLine';
import {
  computeProfile,
  computeRouteMetrics,
  type TrackPoint,
} from '../../utils/routeMetrics';
import { ElevationChart } from './ElevationChart';
import { RouteFigures } from './RouteFigures';
import { RouteMap } from './RouteMap';

interface TrackPreviewProps {
  points: TrackPoint[];
}

/** The map, figures and profile of points that are not saved yet. */
export function TrackPreview({ points }: TrackPreviewProps) {
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const line = useMemo(() => simplifyLine(points), [points]);
  const metrics = useMemo(() => computeRouteMetrics(points), [points]);
  const profile = useMemo(() => computeProfile(points), [points]);
  return (
    <>
      <RouteMap
        points={line}
        cursorFraction={cursorFraction}
        isInteractive={false}
        style={styles.map}
      />
      <RouteFigures metrics={metrics} />
      <ElevationChart
        profile={profile}
        distanceM={metrics.distanceM}
        height={56}
        onScrub={setCursorFraction}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 170, borderRadius: radii.card, overflow: 'hidden' },
});
