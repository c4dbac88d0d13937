import { useRunPagesInfiniteQuery } from '../../api/runSearchPages';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { renderRunByDay } from '../../components/runList/renderRunByDay';
import { TabHeader } from '../../components/shell/TabHeader';
import { WidenAreaButton } from '../../components/towns/WidenAreaButton';
import { useSearchArea } from '../../hooks/useSearchArea';

export function RunsScreen() {
  const query = useRunPagesInfiniteQuery(useSearchArea().params);
  return (
    <Screen>
      <TabHeader title="Runs & Events" hasSearchArea />
      <PaginatedList
        query={query}
        renderItem={renderRunByDay}
        emptyView={
          <EmptyView
            icon="map-search-outline"
            title="No runs here yet"
            message="Look a little farther out, or try another town."
          >
            <WidenAreaButton />
          </EmptyView>
        }
      />
    </Screen>
  );
}
