import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import type { ConversationSummary, UserSummary } from '../../api/generated';
import { useQueuedMessages } from '../../offline/useSendQueue';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { formatConversationTime } from '../../utils/messageDates';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { CountBadge } from '../common/CountBadge';
import { Touchable } from '../common/Touchable';

interface ConversationListItemProps {
  peer: UserSummary;
  /** Absent while the first message is still queued. */
  conversation?: ConversationSummary;
}

export function ConversationListItem({
  peer,
  conversation,
}: ConversationListItemProps) {
  const navigation = useNavigation();
  const queuedMessages = useQueuedMessages().filter(
    item => item.recipient.id === peer.id,
  );
  const isRefused = queuedMessages.some(item => item.refusal !== null);
  const queuedMessage = queuedMessages.at(-1);
  const message = queuedMessage ?? conversation?.lastMessage;
  if (!message) {
    return null;
  }
  const unreadCount = conversation?.unreadCount ?? 0;
  const isOwn = queuedMessage || conversation?.lastMessage.senderId !== peer.id;
  const preview = (isOwn ? 'You: ' : '') + message.text.replace(/\s+/g, ' ');
  const queuedStatus = isRefused ? 'Not sent' : 'Pending';
  const status = queuedMessage
    ? queuedStatus
    : formatConversationTime(message.createdAt);
  const isUnread = unreadCount > 0;
  const statusColor = isUnread ? 'accentForeground' : 'onSurfaceVariant';

  return (
    <Touchable
      aria-label={[
        peer.displayName,
        ...(isUnread ? [`${unreadCount} unread`] : []),
        status,
        preview,
      ].join(', ')}
      onPress={() => navigation.navigate('Thread', { userId: peer.id })}
      style={[layout.wideRow, styles.item]}
    >
      <Avatar user={peer} size={52} />
      <View style={[layout.fill, styles.lines]}>
        <View style={layout.row}>
          <AppText variant="itemTitle" numberOfLines={1} style={layout.fill}>
            {peer.displayName}
          </AppText>
          <AppText
            variant={isUnread || isRefused ? 'secondaryStrong' : 'secondary'}
            color={isRefused ? 'error' : statusColor}
          >
            {status}
          </AppText>
        </View>
        <View style={layout.row}>
          <AppText
            variant="bodyStrong"
            color={isUnread ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={1}
            style={[layout.fill, !isUnread && styles.readPreview]}
          >
            {preview}
          </AppText>
          {isUnread && <CountBadge count={unreadCount} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm + 2 },
  lines: { gap: 2 },
  readPreview: { fontWeight: '400' },
});
