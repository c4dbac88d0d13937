import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupDetail, UserSummary } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatCount } from '../../utils/text';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Badge } from '../common/Badge';
import { TextButton } from '../common/TextButton';
import { formatGroupDetails } from './formatGroupDetails';
import { GroupStatusBadge } from './GroupStatusBadge';
import { GroupTile } from './GroupTile';
import { MembershipStatusPanel } from './MembershipStatusPanel';

export const GROUP_TILE_SIZE = 72;
const MAX_ADMIN_AVATAR_COUNT = 3;
const LONG_NAME_LENGTH = 20;
const LONG_DESCRIPTION_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 4;

function formatAdminNames([firstAdmin, ...otherAdmins]: UserSummary[]): string {
  if (otherAdmins.length === 0) {
    return firstAdmin.displayName;
  }
  const others =
    otherAdmins.length === 1
      ? otherAdmins[0].displayName
      : formatCount(otherAdmins.length, 'other');
  return `${firstAdmin.displayName} and ${others}`;
}

interface GroupOverviewProps {
  group: GroupDetail;
}

/** The group's name, details, description and admins, and the state of the viewer's request. */
export function GroupOverview({ group }: GroupOverviewProps) {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed =
    !isExpanded && group.description.length > LONG_DESCRIPTION_LENGTH;
  return (
    <View style={styles.overview}>
      <View style={styles.identity}>
        <GroupTile group={group} size={GROUP_TILE_SIZE} />
        <View style={styles.titles}>
          <AppText
            variant={
              group.name.length > LONG_NAME_LENGTH ? 'figure' : 'detailTitle'
            }
            role="heading"
          >
            {group.name}
          </AppText>
          <AppText variant="secondary">{formatGroupDetails(group)}</AppText>
          <View style={[layout.wrappingRow, styles.badges]}>
            <GroupStatusBadge group={group} />
            {group.isMuted && <Badge icon="bell-off" label="Muted" />}
          </View>
        </View>
      </View>
      {group.description !== '' && (
        <View style={styles.description}>
          <AppText
            numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : undefined}
          >
            {group.description}
          </AppText>
          {isCollapsed && (
            <TextButton label="Read more" onPress={() => setIsExpanded(true)} />
          )}
        </View>
      )}
      {group.viewerStatus !== 'admin' && group.admins.length > 0 && (
        <View style={layout.row}>
          <AvatarStack users={group.admins.slice(0, MAX_ADMIN_AVATAR_COUNT)} />
          <AppText variant="secondary" style={layout.fill}>
            Led by {formatAdminNames(group.admins)}
          </AppText>
        </View>
      )}
      <MembershipStatusPanel group={group} />
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.md },
  identity: { flexDirection: 'row', gap: spacing.md },
  titles: { flex: 1, gap: 2 },
  badges: { marginTop: spacing.xs },
  description: { alignItems: 'flex-start' },
});
