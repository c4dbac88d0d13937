import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatShortDate, formatWallTime } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Badge } from '../common/Badge';
import { Divider } from '../common/Divider';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';
import { GroupSubtitle } from './GroupSubtitle';
import { GroupStatusBadge } from './GroupStatusBadge';
import { GroupTile } from './GroupTile';

interface GroupListItemProps {
  group: GroupSummary;
}

export const GroupListItem = memo(function GroupListItem({
  group,
}: GroupListItemProps) {
  const navigation = useNavigation();
  const { nextRun, pendingRequestCount } = group;
  return (
    <Surface
      onPress={() =>
        navigation.navigate('Group', {
          groupId: group.id,
          tab: pendingRequestCount > 0 ? 'pending' : undefined,
        })
      }
      style={styles.item}
    >
      <View style={styles.summary}>
        <GroupTile group={group} size={64} />
        <View style={styles.text}>
          <AppText variant="itemTitle" numberOfLines={2}>
            {group.name}
          </AppText>
          <GroupSubtitle group={group} />
          <View style={[layout.wrappingRow, styles.badges]}>
            <GroupStatusBadge group={group} />
            {pendingRequestCount > 0 && (
              <Badge
                tone="warning"
                label={formatCount(pendingRequestCount, 'request')}
              />
            )}
          </View>
        </View>
      </View>
      {nextRun && (
        <>
          <Divider />
          <View style={layout.row}>
            <Icon
              name="calendar-blank-outline"
              size={16}
              color="accentForeground"
            />
            <AppText variant="secondary" numberOfLines={1} style={layout.fill}>
              <AppText variant="secondaryStrong" color="accentForeground">
                {joinDetails(
                  formatShortDate(nextRun.startsAt),
                  formatWallTime(nextRun.startsAt),
                )}
              </AppText>
              {` · ${nextRun.title}`}
            </AppText>
          </View>
        </>
      )}
    </Surface>
  );
});

const styles = StyleSheet.create({
  item: { gap: spacing.sm + 2 },
  summary: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
  badges: { marginTop: 2, rowGap: spacing.xs },
});
