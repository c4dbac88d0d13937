import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { GroupDetail } from '../../api/generated';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatUserNames } from '../../utils/userNames';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';
import { Badge } from '../common/Badge';
import { TextButton } from '../common/TextButton';
import { NameHeading } from '../users/NameHeading';
import { GroupSubtitle } from './GroupSubtitle';
import { GroupStatusBadge } from './GroupStatusBadge';
import { GroupTile } from './GroupTile';
import { MembershipStatusPanel } from './MembershipStatusPanel';

export const GROUP_TILE_SIZE = 72;
const MAX_ADMIN_AVATAR_COUNT = 3;
const MAX_ADMIN_NAME_COUNT = 2;
const LONG_DESCRIPTION_LENGTH = 220;
const COLLAPSED_LINE_COUNT = 4;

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
          <NameHeading name={group.name} />
          <GroupSubtitle group={group} />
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
            Led by {formatUserNames(group.admins, MAX_ADMIN_NAME_COUNT)}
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
