import { generatedApi, type CommentPage, type RunComment } from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const commentPagesApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    commentPages: build.infiniteQuery<CommentPage, { runId: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `/runs/${encodeURIComponent(queryArg.runId)}/comments`,
        params: { cursor: pageParam },
      }),
      providesTags: ['comments'],
    }),
  }),
});

export const { useCommentPagesInfiniteQuery } = commentPagesApi;

export function insertComment(runId: string, comment: RunComment) {
  return commentPagesApi.util.updateQueryData(
    'commentPages',
    { runId },
    ({ pages }) => {
      if (!pages.some(page => page.items.some(({ id }) => id === comment.id))) {
        pages[0].items.unshift(comment);
        pages[0].totalCount += 1;
      }
    },
  );
}
