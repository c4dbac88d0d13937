import { useGetRunQuery } from '../../api/generated';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import {
  DetailSkeleton,
  SkeletonBlock,
} from '../../components/common/Skeleton';
import { useIsSlow } from '../../components/common/StaleDataBanner';
import {
  MAP_HEIGHT,
  RunDetailContent,
} from '../../components/runs/RunDetailContent';
import { TOOLBAR_HEIGHT } from '../../components/runs/RunToolbar';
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
        skeleton={
          <>
            <SkeletonBlock height={MAP_HEIGHT - TOOLBAR_HEIGHT} radius={0} />
            <DetailSkeleton />
          </>
        }
      >
        {run => <RunDetailContent run={run} isEdgeToEdge={isEdgeToEdge} />}
      </QueryView>
    </Screen>
  );
}
