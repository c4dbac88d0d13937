import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useFeedPagesInfiniteQuery } from '../../api/feedPages';
import type { FeedItem } from '../../api/generated';
import { interleaveAds } from '../../components/ads/interleaveAds';
import { FloatingButton } from '../../components/common/FloatingButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { EmptyFeed } from '../../components/feed/EmptyFeed';
import {
  FeedItemSkeleton,
  FeedListItem,
} from '../../components/feed/FeedListItem';
import { TabHeader } from '../../components/shell/TabHeader';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

const renderItem = interleaveAds<FeedItem>(item => (
  <FeedListItem item={item} />
));

export function FeedScreen() {
  const navigation = useNavigation();
  const query = useFeedPagesInfiniteQuery();
  const hasItems = query.currentData?.pages.some(page => page.items.length > 0);
  return (
    <Screen>
      <TabHeader title="Feed" />
      <View style={layout.fill}>
        <PaginatedList
          query={query}
          renderItem={renderItem}
          ItemSkeleton={FeedItemSkeleton}
          itemSpacing={spacing.sm}
          emptyView={<EmptyFeed />}
        />
        {/* Over an empty Feed it would cover the Follow buttons. */}
        {hasItems && (
          <FloatingButton
            icon="pencil-outline"
            label="Post"
            accessibilityLabel="New post"
            onPress={() => navigation.navigate('CreatePost')}
          />
        )}
      </View>
    </Screen>
  );
}
