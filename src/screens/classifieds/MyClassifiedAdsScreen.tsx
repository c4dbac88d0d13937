import { useOwnClassifiedAdPagesInfiniteQuery } from '../../api/classifiedPages';
import {
  OwnClassifiedAdItem,
  OwnClassifiedAdItemSkeleton,
} from '../../components/classifieds/OwnClassifiedAdItem';
import { SellBar } from '../../components/classifieds/SellBar';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';

export function MyClassifiedAdsScreen() {
  const query = useOwnClassifiedAdPagesInfiniteQuery();
  return (
    <Screen>
      <ScreenHeader title="My ads" />
      <PaginatedList
        query={query}
        renderItem={ad => <OwnClassifiedAdItem ad={ad} />}
        ItemSkeleton={OwnClassifiedAdItemSkeleton}
        emptyView={
          <EmptyView
            icon="tag-outline"
            title="No ads yet"
            message="Shoes that never fitted, a watch you’ve replaced? Pass them on to a runner nearby."
          />
        }
      />
      <SellBar />
    </Screen>
  );
}
