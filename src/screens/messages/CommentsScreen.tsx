import { isAccessError } from '../../api/errors';
import { ChatList } from '../../components/chat/ChatList';
import { Composer } from '../../components/chat/Composer';
import { CommentItem } from '../../components/comments/CommentItem';
import { useCommentRows } from '../../components/comments/useCommentRows';
import { EmptyView } from '../../components/common/EmptyView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RowSkeleton, Skeleton } from '../../components/common/Skeleton';
import { RunUnavailableView } from '../../components/runs/RunUnavailableView';
import type { ScreenProps } from '../../navigation/types';
import { useEnqueue } from '../../offline/useSendQueue';

const MAX_COMMENT_LENGTH = 1000;

export function CommentsScreen({ route }: ScreenProps<'Comments'>) {
  const { runId, isComposing } = route.params;
  const { query, rows } = useCommentRows(runId);
  const enqueue = useEnqueue();
  return (
    <Screen>
      <ScreenHeader title="Comments" />
      <ChatList
        isTopAligned
        query={query}
        rows={rows}
        renderRow={row => <CommentItem runId={runId} row={row} />}
        offlineMessage="You’re offline. Comments post when you reconnect."
        skeleton={
          <Skeleton>
            <RowSkeleton />
            <RowSkeleton />
            <RowSkeleton />
          </Skeleton>
        }
        emptyView={
          <EmptyView
            icon="comment-outline"
            title="No comments yet"
            message="Ask a question or say hello. Everyone who can see the run can read it."
          />
        }
        unavailableView={<RunUnavailableView />}
      />
      {!isAccessError(query.error) && (
        <Composer
          placeholder="Add a comment"
          maxLength={MAX_COMMENT_LENGTH}
          autoFocus={Boolean(isComposing)}
          onSend={text => enqueue({ kind: 'comment', runId }, text)}
        />
      )}
    </Screen>
  );
}
