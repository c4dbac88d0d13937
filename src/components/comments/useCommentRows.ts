import { useCommentPagesInfiniteQuery } from '../../api/commentPages';
import type { RunComment } from '../../api/generated';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useSession } from '../../hooks/useSession';
import type { QueuedComment } from '../../offline/sendQueueSlice';
import { useQueuedComments } from '../../offline/useSendQueue';

export interface CommentRow {
  key: string;
  comment: RunComment;
  queuedItem: QueuedComment | null;
}

/** Returns the run's comments, newest first, after the viewer's queued ones. */
export function useCommentRows(runId: string) {
  const query = useCommentPagesInfiniteQuery({ runId });
  const { userId } = useSession();
  const profile = useOwnProfile();
  const comments = query.currentData?.pages.flatMap(page => page.items) ?? [];
  const storedClientIds = comments
    .filter(comment => comment.author?.id === userId)
    .map(comment => comment.clientId);

  const queuedRows = useQueuedComments()
    .filter(
      item => item.runId === runId && !storedClientIds.includes(item.clientId),
    )
    .reverse()
    .map(item => ({
      key: item.clientId,
      queuedItem: item,
      comment: {
        id: item.clientId,
        clientId: item.clientId,
        text: item.text,
        createdAt: item.createdAt,
        author: profile ?? {
          id: item.clientId,
          displayName: 'You',
          photo: null,
        },
        isByOrganiser: false,
        canDelete: false,
      },
    }));
  const rows: CommentRow[] = [
    ...queuedRows,
    ...comments.map(comment => ({
      key: comment.id,
      comment,
      queuedItem: null,
    })),
  ];
  return { query, rows, totalCount: query.currentData?.pages[0].totalCount };
}
