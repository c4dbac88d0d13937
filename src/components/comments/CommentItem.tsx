import { View } from 'react-native';
import { useDeleteCommentMutation } from '../../api/generated';
import { useBlockAction } from '../../hooks/useBlockAction';
import { useReportAction } from '../../hooks/useReportAction';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { useSession } from '../../hooks/useSession';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { formatElapsedTime } from '../../utils/dates';
import { QueuedItemStatus } from '../chat/QueuedItemStatus';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { useDialogs } from '../common/DialogProvider';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import type { CommentRow } from './useCommentRows';

const AVATAR_SIZE = 36;

interface CommentItemProps {
  runId: string;
  row: CommentRow;
  numberOfLines?: number;
}

export function CommentItem({
  runId,
  row: { comment, queuedItem },
  numberOfLines,
}: CommentItemProps) {
  const styles = useStyles();
  const { confirm, showMenu } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();
  const [deleteComment] = useDeleteCommentMutation();
  const buildReportAction = useReportAction();
  const buildBlockAction = useBlockAction();
  const isOwnComment = useSession().userId === comment.author?.id;
  const authorName = comment.author?.displayName ?? 'Former member';

  async function handleDeletePress(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this comment?',
      message: 'It will be removed for everyone.',
      confirmLabel: 'Delete comment',
      isDestructive: true,
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        deleteComment({ runId, commentId: comment.id }),
        'Comment deleted',
      );
    }
  }

  function handleOptionsPress(): void {
    showMenu(`Comment by ${authorName}`, [
      !isOwnComment && buildReportAction('comment', comment.id),
      !isOwnComment && comment.author && buildBlockAction(comment.author),
      comment.canDelete && {
        label: 'Delete',
        icon: 'trash-can-outline',
        isDestructive: true,
        onPress: handleDeletePress,
      },
    ]);
  }

  return (
    <View style={styles.item}>
      {comment.author ? (
        <Avatar user={comment.author} size={AVATAR_SIZE} />
      ) : (
        <View style={styles.anonymousAvatar}>
          <Icon name="account-outline" color="accentForeground" />
        </View>
      )}
      <View style={[layout.fill, styles.content]}>
        <View style={styles.byline}>
          <AppText variant="label" numberOfLines={1} style={layout.shrink}>
            {authorName}
          </AppText>
          {comment.isByOrganiser && (
            <AppText variant="caption" color="accentForeground">
              Organiser
            </AppText>
          )}
          {!queuedItem && (
            <AppText variant="secondary">
              {formatElapsedTime(comment.createdAt)}
            </AppText>
          )}
        </View>
        <AppText selectable numberOfLines={numberOfLines}>
          {comment.text}
        </AppText>
        {queuedItem && <QueuedItemStatus item={queuedItem} />}
      </View>
      {!queuedItem && (
        <View style={styles.options}>
          <IconButton
            icon="dots-horizontal"
            label={`Options for the comment by ${authorName}`}
            onPress={handleOptionsPress}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  item: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.sm },
  content: { gap: 2 },
  byline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  anonymousAvatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryContainer,
  },
  options: { marginTop: -spacing.md, marginHorizontal: -spacing.sm },
}));
