import { View } from 'react-native';
import { useReportAction } from '../../hooks/useReportAction';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatMessageDay, formatMessageTime } from '../../utils/messageDates';
import { QueuedItemStatus } from '../chat/QueuedItemStatus';
import { AppText } from '../common/AppText';
import { useDialogs } from '../common/DialogProvider';
import { Icon } from '../common/Icon';
import { SubjectCard, useSubject } from './subjects';
import type { ThreadRow } from './threadRows';

const TAIL_RADIUS = 6;

interface MessageBubbleProps {
  row: ThreadRow;
  peerName: string;
}

export function MessageBubble({ row, peerName }: MessageBubbleProps) {
  const styles = useStyles();
  const { text, createdAt, isOwn, queuedItem } = row;
  const queuedSubject = useSubject(queuedItem?.subject ?? null)?.subject;
  const subject = row.subject ?? queuedSubject;
  const time = formatMessageTime(createdAt);
  const { showMenu } = useDialogs();
  const buildReportAction = useReportAction();

  // A long press selects the text, so a press opens the menu. A received row's key is its id.
  function showMessageMenu(): void {
    showMenu(`Received at ${time}`, [buildReportAction('message', row.key)]);
  }

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {row.isFirstOfDay && (
        <AppText variant="secondary" align="center" style={styles.day}>
          {formatMessageDay(createdAt)}
        </AppText>
      )}
      {subject && (
        <View style={styles.subject}>
          <SubjectCard subject={subject} />
        </View>
      )}
      <View
        style={[
          styles.bubble,
          isOwn ? styles.ownBubble : styles.peerBubble,
          queuedItem?.refusal ? styles.refusedBubble : null,
        ]}
      >
        <AppText
          selectable
          accessibilityHint={isOwn ? 'You' : peerName}
          onPress={isOwn ? undefined : showMessageMenu}
        >
          {text}
        </AppText>
      </View>
      {queuedItem && <QueuedItemStatus item={queuedItem} align="right" />}
      {!queuedItem && row.isLastOfGroup && (
        <View
          accessible
          role="img"
          aria-label={`${isOwn ? 'Sent' : 'Received'} at ${time}`}
          style={layout.tightRow}
        >
          <AppText variant="secondary">{time}</AppText>
          {isOwn && <Icon name="check" size={14} color="onSurfaceVariant" />}
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  row: { alignItems: 'flex-start', gap: 2, paddingVertical: 3 },
  ownRow: { alignItems: 'flex-end' },
  day: { alignSelf: 'stretch', paddingVertical: spacing.md },
  subject: { width: '80%', marginBottom: 2 },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.sheet,
  },
  ownBubble: {
    borderBottomRightRadius: TAIL_RADIUS,
    backgroundColor: colors.primaryContainerStrong,
  },
  peerBubble: {
    borderBottomLeftRadius: TAIL_RADIUS,
    backgroundColor: colors.surfaceVariant,
  },
  refusedBubble: { backgroundColor: colors.errorContainer },
}));
