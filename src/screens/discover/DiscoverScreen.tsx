import { useNearbyRunnerPagesInfiniteQuery } from '../../api/discoverPages';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { RunnerListItem } from '../../components/discover/RunnerListItem';
import { TabHeader } from '../../components/shell/TabHeader';
import { WidenAreaButton } from '../../components/towns/WidenAreaButton';
import { useSearchArea } from '../../hooks/useSearchArea';

export function DiscoverScreen() {
  const query = useNearbyRunnerPagesInfiniteQuery(useSearchArea().params);
  return (
    <Screen>
      <TabHeader title="Discover" hasSearchArea />
      <PaginatedList
        query={query}
        renderItem={runner => <RunnerListItem runner={runner} />}
        emptyView={
          <EmptyView
            icon="account-search-outline"
            title="No runners here yet"
            message="Look a little farther out, or try another town."
          >
            <WidenAreaButton />
          </EmptyView>
        }
      />
    </Screen>
  );
}
