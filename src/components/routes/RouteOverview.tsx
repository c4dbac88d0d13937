import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RouteDetail } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { decodeLine } from '../../utils/routeLine';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { Badge } from '../common/Badge';
import { ScrollContent } from '../common/ScrollContent';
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

const styles = StyleSheet.create({
  map: { height: '33%' },
  heading: { paddingTop: spacing.xs },
});
