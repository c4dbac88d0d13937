import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDiscoverPagesInfiniteQuery } from '../../api/discoverPages';
import { getErrorMessage } from '../../api/errors';
import type { DiscoverPin, ListDiscoverPinsApiArg } from '../../api/generated';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { loadNextPage, LoadMoreFooter } from '../common/LoadMoreFooter';
import { SummaryCardSkeleton } from '../users/SummaryCardSkeleton';
import { DiscoverListItem } from './DiscoverListItem';
import { MapMessage } from './MapMessage';

// The edge of the next card shows that the row scrolls.
const NEXT_CARD_PEEK = 20;

interface PinResultsProps {
  search: ListDiscoverPinsApiArg;
  pin: DiscoverPin;
}

/** The cards of the selected pin, side by side. */
export function PinResults({ search, pin }: PinResultsProps) {
  const [rowWidth, setRowWidth] = useState(0);
  const query = useDiscoverPagesInfiniteQuery({
    ...search,
    pinLat: pin.lat,
    pinLng: pin.lng,
  });
  useRefetchOnFocus(query);
  const items = query.currentData?.pages.flatMap(page => page.items);
  const width = Math.max(
    rowWidth - 2 * spacing.lg - (pin.resultCount > 1 ? NEXT_CARD_PEEK : 0),
    0,
  );

  if (!items && query.error && !query.isFetching) {
    return (
      <MapMessage
        message={getErrorMessage(query.error)}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <View onLayout={event => setRowWidth(event.nativeEvent.layout.width)}>
      {items ? (
        <FlatList
          horizontal
          data={items}
          renderItem={({ item }) => (
            <View style={{ width }}>
              <DiscoverListItem item={item} />
            </View>
          )}
          snapToInterval={width + spacing.sm}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          ListFooterComponent={<LoadMoreFooter query={query} />}
          onEndReached={() => loadNextPage(query)}
          contentContainerStyle={styles.cards}
        />
      ) : (
        <View style={layout.screenPadding}>
          <SummaryCardSkeleton />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: {
    paddingHorizontal: spacing.lg,
    gap: spacing.sm,
    alignItems: 'flex-end',
  },
});
