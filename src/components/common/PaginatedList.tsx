import { FlashList } from '@shopify/flash-list';
import {
  useMemo,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { RefreshControl, StyleSheet, View, type ViewStyle } from 'react-native';
import type { Page } from '../../api/pagination';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { useAppTheme } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { ErrorView } from './ErrorView';
import { loadNextPage, LoadMoreFooter } from './LoadMoreFooter';
import { Skeleton, SurfaceSkeleton } from './Skeleton';
import { StaleDataBanner } from './StaleDataBanner';

const SKELETON_INDEXES = [0, 1, 2, 3, 4];
// Clears a floating button and the home indicator.
const BOTTOM_PADDING = 96;
const NO_SCROLL_ANCHORING = { disabled: true };

/** The part of an RTK Query infinite query result that the list uses. */
export interface PaginatedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  isUninitialized: boolean;
  isFetching: boolean;
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
  refetch: () => PromiseLike<unknown>;
}

interface PaginatedListProps<Item> {
  query: PaginatedQuery<Item>;
  /** previousItem lets a row draw a section header above itself. */
  renderItem: (
    item: Item,
    previousItem: Item | undefined,
    index: number,
  ) => ReactElement;
  emptyView: ReactElement;
  /** Scrolls with the list and shows in every state. It pads itself. */
  header?: ReactElement | null;
  ItemSkeleton?: ComponentType;
  itemSpacing?: number;
  /** With 2, the items form a grid, and ItemSkeleton stands for one row of it. */
  columnCount?: 1 | 2;
}

/** A list with the skeleton, empty, error, offline, refresh and load-more states. */
export function PaginatedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyView,
  header,
  ItemSkeleton = SurfaceSkeleton,
  itemSpacing = spacing.md,
  columnCount = 1,
}: PaginatedListProps<Item>) {
  const { colors } = useAppTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  useRefetchOnFocus(query);

  const pages = query.currentData?.pages;
  const items = useMemo(
    () => pages?.flatMap(page => page.items) ?? [],
    [pages],
  );
  const hasFailed = query.error !== undefined && !query.isFetching;

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  function getItemPadding(index: number): ViewStyle {
    const columnIndex = index % columnCount;
    return {
      paddingLeft: columnIndex === 0 ? spacing.lg : itemSpacing / 2,
      paddingRight:
        columnIndex === columnCount - 1 ? spacing.lg : itemSpacing / 2,
      paddingBottom: itemSpacing,
    };
  }

  function renderEmptyState(): ReactElement {
    if (pages) {
      return emptyView;
    }
    if (hasFailed) {
      return <ErrorView error={query.error} onRetry={query.refetch} />;
    }
    return (
      <Skeleton>
        {SKELETON_INDEXES.map(index => (
          <ItemSkeleton key={index} />
        ))}
      </Skeleton>
    );
  }

  return (
    <View style={layout.fill}>
      {pages && <StaleDataBanner query={query} />}
      <FlashList
        data={items}
        numColumns={columnCount}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <View style={getItemPadding(index)}>
            {renderItem(item, items[index - 1], index)}
          </View>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={<LoadMoreFooter query={query} />}
        onEndReached={() => loadNextPage(query)}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.accentForeground}
            colors={[colors.accentForeground]}
            progressBackgroundColor={colors.surface}
          />
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.xs, paddingBottom: BOTTOM_PADDING },
});
