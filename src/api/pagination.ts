export type Cursor = string | null;

export interface Page<Item> {
  items: Item[];
  nextCursor: Cursor;
}

/** The infiniteQueryOptions of every keyset-paginated list. */
export const CURSOR_PAGINATION = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: { nextCursor: Cursor }): Cursor =>
    lastPage.nextCursor,
};
