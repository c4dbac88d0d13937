import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { useTextWidth } from '../../hooks/useTextWidth';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatShortDate, formatWallTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { IconTile } from '../common/IconTile';
import { Surface } from '../common/Surface';
import { RouteOutline } from '../routes/RouteOutline';
import { isRunOpen } from '../runs/runStatus';
import { RUN_TYPE_LABELS } from './filterOptions';
import { RunAttendance } from './RunAttendance';
import { RunBadges } from './RunBadges';
import { RunListFigures } from './RunListFigures';

const TILE_SIZE = 72;
const NARROW_TILE_SIZE = 44;
const MIN_WIDTH_FOR_DETAILS_BESIDE_TILE = 380;
// Beyond the largest search radius, the town says more than the meeting point.
const MAX_LOCAL_DISTANCE_M = 50_000;

/** The type of a race or event, then the host, or else where to meet. */
function formatHostOrLocation(run: RunSummary): string {
  const isLocal = run.distanceFromOriginM <= MAX_LOCAL_DISTANCE_M;
  const hostName = (run.organisation ?? run.group)?.name;
  return joinDetails(
    run.type !== 'group_run' && RUN_TYPE_LABELS[run.type],
    isLocal ? (hostName ?? run.meetingLabel) : run.townName,
  );
}

function RunListDetails({ run }: { run: RunSummary }) {
  const units = useUnitFormat();
  return (
    <>
      <View style={layout.tightRow}>
        <AppText variant="secondary" numberOfLines={1} style={layout.shrink}>
          {formatHostOrLocation(run)}
        </AppText>
        <AppText variant="secondary" style={styles.distanceAway}>
          · {units.formatDistanceAway(run.distanceFromOriginM)}
        </AppText>
      </View>
      <RunListFigures run={run} />
    </>
  );
}

interface RunListItemProps {
  run: RunSummary;
  /** For lists without day headers. */
  hasDate?: boolean;
  /** A pinned card: labelled, and without the participants. */
  isPromoted?: boolean;
}

export const RunListItem = memo(function RunListItem({
  run,
  hasDate = false,
  isPromoted = false,
}: RunListItemProps) {
  const navigation = useNavigation();
  const isCancelled = run.status === 'cancelled';
  const textWidth = useTextWidth();
  const isNarrow = textWidth < MIN_WIDTH_FOR_DETAILS_BESIDE_TILE;
  const tileSize = isNarrow ? NARROW_TILE_SIZE : TILE_SIZE;

  return (
    <Surface
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      style={[styles.item, !isPromoted && styles.itemWithFooter]}
    >
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.text}>
            <View style={[layout.wrappingRow, styles.badges]}>
              <AppText
                variant="label"
                color={isRunOpen(run) ? 'accentForeground' : 'onSurfaceVariant'}
              >
                {joinDetails(
                  hasDate && formatShortDate(run.startsAt),
                  formatWallTime(run.startsAt),
                )}
              </AppText>
              <RunBadges run={run} isPromoted={isPromoted} />
            </View>
            <AppText
              variant="itemTitle"
              color={isCancelled ? 'onSurfaceVariant' : 'onSurface'}
              numberOfLines={2}
              style={isCancelled && styles.cancelledTitle}
            >
              {run.title}
            </AppText>
            {!isNarrow && <RunListDetails run={run} />}
          </View>
          {run.routeOutline ? (
            <RouteOutline outline={run.routeOutline} size={tileSize} />
          ) : (
            <IconTile icon={ACTIVITIES[run.activity].icon} size={tileSize} />
          )}
        </View>
        {isNarrow && <RunListDetails run={run} />}
      </View>
      {!isPromoted && (
        <>
          <Divider />
          <RunAttendance run={run} />
        </>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm },
  itemWithFooter: { paddingBottom: spacing.sm + 2 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  content: { gap: 2 },
  badges: { columnGap: spacing.xs + 2, rowGap: 2 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  distanceAway: { flexShrink: 0 },
});
