import { getErrorCode } from '../../api/errors';
import { useGetRouteQuery } from '../../api/generated';
import { BottomBar } from '../../components/common/BottomBar';
import { Button } from '../../components/common/Button';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { LockedRouteView } from '../../components/routes/LockedRouteView';
import { RouteMenuButton } from '../../components/routes/RouteMenuButton';
import {
  RouteOverview,
  RouteOverviewSkeleton,
} from '../../components/routes/RouteOverview';
import { ReportMenuButton } from '../../components/safety/ReportMenuButton';
import type { ScreenProps } from '../../navigation/types';

/** Route detail. It only reads, so opening or refreshing it never spends an unlock. */
export function LibraryRouteScreen({
  navigation,
  route: {
    params: { routeId },
  },
}: ScreenProps<'LibraryRoute'>) {
  const query = useGetRouteQuery({ routeId });
  const loadedRoute = getVisibleData(query);
  const isLocked =
    getErrorCode(query.error) === 'route_locked' && !query.isFetching;

  function handlePlanPress(): void {
    // pop returns to a Plan run form that is already open, with what it holds.
    navigation.navigate('PlanRun', { routeId }, { pop: true, merge: true });
  }

  return (
    <Screen>
      <ScreenHeader title="Route">
        {loadedRoute?.access === 'own' && (
          <RouteMenuButton route={loadedRoute} onDeleted={navigation.goBack} />
        )}
        {loadedRoute && loadedRoute.access !== 'own' && (
          <ReportMenuButton
            name={loadedRoute.name}
            targetType="route"
            targetId={routeId}
          />
        )}
      </ScreenHeader>
      {isLocked ? (
        <LockedRouteView routeId={routeId} />
      ) : (
        <QueryView
          query={query}
          notFoundTitle="This route isn’t available"
          skeleton={<RouteOverviewSkeleton />}
        >
          {libraryRoute => (
            <>
              <RouteOverview route={libraryRoute} />
              <BottomBar>
                <Button label="Plan a run here" onPress={handlePlanPress} />
              </BottomBar>
            </>
          )}
        </QueryView>
      )}
    </Screen>
  );
}
