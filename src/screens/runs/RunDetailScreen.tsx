import { useGetRunQuery } from '../../api/generated';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { useIsSlow } from '../../components/common/StaleDataBanner';
import { RunDetailContent } from '../../components/runs/RunDetailContent';
import { RunDetailSkeleton } from '../../components/runs/RunDetailSkeleton';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { ScreenProps } from '../../navigation/types';

export function RunDetailScreen({ route }: ScreenProps<'RunDetail'>) {
  const query = useGetRunQuery({ runId: route.params.runId });
  const isOffline = useIsOffline();
  const isSlow = useIsSlow(query.isFetching);
  const hasRun = getVisibleData(query) !== undefined;
  // QueryView shows a banner above cached data, which must stay clear of the status bar.
  const isEdgeToEdge =
    hasRun && !isOffline && !isSlow && query.error === undefined;

  return (
    <Screen isEdgeToEdge={isEdgeToEdge}>
      {!hasRun && <ScreenHeader />}
      <QueryView
        query={query}
        notFoundTitle="This run isn’t available"
        skeleton={<RunDetailSkeleton />}
      >
        {run => <RunDetailContent run={run} isEdgeToEdge={isEdgeToEdge} />}
      </QueryView>
    </Screen>
  );
}
