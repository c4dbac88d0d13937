import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { isAccessError } from '../../api/errors';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import type { QueuedItem } from '../../offline/sendQueueSlice';
import { spacing } from '../../styles/tokens';
import { ErrorView } from '../common/ErrorView';
import { loadNextPage, LoadMoreFooter } from '../common/LoadMoreFooter';
import type { PaginatedQuery } from '../common/PaginatedList';
import { StaleDataBanner } from '../common/StaleDataBanner';

// New rows scroll into view only while the user is within this distance of the newest.
const SCROLL_ANCHORING = {
  minIndexForVisible: 0,
  autoscrollToTopThreshold: 120,
};

interface ChatRow {
  key: string;
  queuedItem: QueuedItem | null;
}

interface ChatListProps<Row> {
  query: PaginatedQuery<unknown>;
  /** Newest first, with the queued rows. */
  rows: Row[];
  renderRow: (row: Row) => ReactElement;
  skeleton: ReactElement;
  emptyView: ReactElement;
  unavailableView: ReactElement;
  offlineMessage: string;
  /** Rows that do not fill the screen start at its top instead of at the composer. */
  isTopAligned?: boolean;
}

/** A list with its newest row at the bottom, which loads older pages when scrolled up. */
export function ChatList<Row extends ChatRow>({
  query,
  rows,
  renderRow,
  skeleton,
  emptyView,
  unavailableView,
  offlineMessage,
  isTopAligned = false,
}: ChatListProps<Row>) {
  const listRef = useRef<FlatList<Row>>(null);
  useRefetchOnFocus(query);
  const newestQueuedId = rows[0]?.queuedItem?.clientId;
  useEffect(() => {
    if (newestQueuedId) {
      listRef.current?.scrollToOffset({ offset: 0 });
    }
  }, [newestQueuedId]);

  function renderPlaceholder(): ReactElement {
    if (query.currentData) {
      return emptyView;
    }
    if (isAccessError(query.error)) {
      return unavailableView;
    }
    return query.error === undefined || query.isFetching ? (
      skeleton
    ) : (
      <ErrorView error={query.error} onRetry={query.refetch} />
    );
  }

  const hasContent = query.currentData !== undefined || rows.length > 0;
  return (
    <>
      {hasContent && !isAccessError(query.error) && (
        <StaleDataBanner query={query} offlineMessage={offlineMessage} />
      )}
      {rows.length === 0 ? (
        <ScrollView
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.placeholder}
        >
          {renderPlaceholder()}
        </ScrollView>
      ) : (
        <FlatList
          ref={listRef}
          inverted
          data={rows}
          renderItem={({ item }) => renderRow(item)}
          ListFooterComponent={
            <LoadMoreFooter query={query} label="Show earlier" />
          }
          onEndReached={() => loadNextPage(query)}
          initialNumToRender={20}
          maintainVisibleContentPosition={SCROLL_ANCHORING}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={[
            styles.content,
            isTopAligned && styles.topAligned,
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  placeholder: { flexGrow: 1 },
  topAligned: { flexGrow: 1, justifyContent: 'flex-end' },
});
