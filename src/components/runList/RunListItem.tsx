import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RunSummary } from '../../api/generated';
import { ACTIVITIES } from '../../config/activities';
import { getLevelLabel } from '../../config/levels';
import { useUnitFormat } from '../../hooks/useUnitFormat';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatShortDate, formatWallTime } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Badge } from '../common/Badge';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { LevelBars } from '../common/LevelBars';
import { Surface } from '../common/Surface';

const LOW_REMAINING_CAPACITY = 3;

interface RunListItemProps {
  run: RunSummary;
  /** For lists without day headers. */
  hasDate?: boolean;
}

export const RunListItem = memo(function RunListItem({
  run,
  hasDate = false,
}: RunListItemProps) {
  const navigation = useNavigation();
  const units = useUnitFormat();
  const activity = ACTIVITIES[run.activity];
  return (
    <Surface
      onPress={() => navigation.navigate('RunDetail', { runId: run.id })}
      style={styles.item}
    >
      <View style={styles.summary}>
        <View style={styles.text}>
          <View style={layout.wrappingRow}>
            <AppText variant="label" color="accentForeground">
              {joinDetails(
                hasDate && formatShortDate(run.startsAt),
                formatWallTime(run.startsAt),
              )}
            </AppText>
            {run.viewerStatus === 'participant' && (
              <Badge tone="success" icon="check" label="Going" />
            )}
          </View>
          <AppText variant="itemTitle" numberOfLines={2}>
            {run.title}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {joinDetails(
              run.meetingLabel,
              units.formatDistanceAway(run.distanceFromOriginM),
            )}
          </AppText>
          <View style={layout.wrappingRow}>
            <View style={layout.tightRow}>
              <Icon name={activity.icon} size={15} />
              <AppText variant="secondaryStrong">
                {run.distanceM
                  ? units.formatLength(run.distanceM)
                  : activity.label}
              </AppText>
            </View>
            {run.paceSecPerKm !== null && (
              <AppText variant="secondaryStrong">
                {units.formatPace(run.paceSecPerKm)}
              </AppText>
            )}
            <View style={layout.tightRow}>
              <LevelBars level={run.level} />
              <AppText variant="secondaryStrong">
                {getLevelLabel(run.level)}
              </AppText>
            </View>
          </View>
        </View>
        <IconTile icon={activity.icon} size={72} />
      </View>
      <Divider />
      <View style={layout.row}>
        <AvatarStack users={run.participantPreview} />
        <AppText variant="secondary" style={layout.fill}>
          {run.participantCount} going
        </AppText>
        {run.remainingCapacity !== null && (
          <AppText
            variant="secondaryStrong"
            color={
              run.remainingCapacity <= LOW_REMAINING_CAPACITY
                ? 'warning'
                : 'onSurfaceVariant'
            }
          >
            {run.remainingCapacity === 0
              ? 'Full'
              : `${formatCount(run.remainingCapacity, 'place')} left`}
          </AppText>
        )}
      </View>
    </Surface>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingBottom: spacing.sm + 2 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 3 },
});
