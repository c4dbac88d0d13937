import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteDetail } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { layout } from '../../styles/layout';
import { radii, spacing } from '../../styles/tokens';
import { decodeLine } from '../../utils/routeLine';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ScrollContent } from '../common/ScrollContent';
import { Skeleton, SkeletonBlock } from '../common/Skeleton';
import { DownloadGpxButton } from './DownloadGpxButton';
import { ElevationChart } from './ElevationChart';
import { RouteAccessBadge } from './RouteAccessBadge';
import { RouteFigures } from './RouteFigures';
import { RouteMap } from './RouteMap';

interface RouteOverviewProps {
  route: RouteDetail;
}

/** The body of Route detail. The map stays in view while the rest scrolls. */
export function RouteOverview({ route }: RouteOverviewProps) {
  const [cursorFraction, setCursorFraction] = useState<number | null>(null);
  const points = useMemo(() => decodeLine(route.line), [route.line]);
  const activity = ACTIVITIES[route.activity];
  return (
    <>
      <RouteMap
        isInteractive
        points={points}
        cursorFraction={cursorFraction}
        style={styles.map}
      />
      <ScrollContent>
        <View style={[layout.stack, styles.heading]}>
          <AppText variant="detailTitle" role="heading">
            {route.name}
          </AppText>
          <View style={layout.wrappingRow}>
            <Badge tone="accent" icon={activity.icon} label={activity.label} />
            <Badge icon="map-marker-outline" label={route.startTownName} />
            <RouteAccessBadge route={route} />
          </View>
        </View>
        <RouteFigures metrics={route} />
        <ElevationChart
          profile={route.profile}
          distanceM={route.distanceM}
          onScrub={setCursorFraction}
        />
        <DownloadGpxButton route={route} />
        <View style={layout.wideRow}>
          <Avatar user={route.owner} size={36} />
          <View style={layout.fill}>
            <AppText variant="bodyStrong">
              {route.access === 'own'
                ? 'Your route'
                : `Shared by ${route.owner.displayName}`}
            </AppText>
            <AppText variant="secondary">
              Paths © OpenStreetMap contributors
            </AppText>
          </View>
        </View>
      </ScrollContent>
    </>
  );
}

export function RouteOverviewSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={240} radius={radii.card} />
      <SkeletonBlock width="65%" height={26} />
      <SkeletonBlock width="45%" height={18} />
      <SkeletonBlock height={64} radius={radii.card} />
      <SkeletonBlock height={88} radius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  map: { height: '33%' },
  heading: { paddingTop: spacing.xs },
});
