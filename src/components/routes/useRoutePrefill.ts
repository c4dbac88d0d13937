import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { getErrorMessage } from '../../api/errors';
import { useLazyGetRouteQuery, type RouteDetail } from '../../api/generated';
import type { ScreenProps } from '../../navigation/types';
import { useToast } from '../common/ToastProvider';

/**
 * Loads the route in Plan run's routeId parameter, passes it to onLoad and clears the parameter,
 * so that the same route can be chosen again. Returns whether a route is loading.
 */
export function useRoutePrefill(
  routeId: string | undefined,
  onLoad: (route: RouteDetail) => void,
): boolean {
  const navigation = useNavigation<ScreenProps<'PlanRun'>['navigation']>();
  const showToast = useToast();
  const [getRoute] = useLazyGetRouteQuery();
  const handleLoad = useEffectEvent(onLoad);

  useEffect(() => {
    if (routeId === undefined) {
      return;
    }
    let isCurrent = true;
    getRoute({ routeId }, true).then(({ data, error }) => {
      if (!isCurrent) {
        return;
      }
      if (error) {
        showToast(getErrorMessage(error), 'error');
      } else if (data) {
        handleLoad(data);
      }
      navigation.setParams({ routeId: undefined });
    });
    return () => {
      isCurrent = false;
    };
  }, [routeId, getRoute, navigation, showToast]);

  return routeId !== undefined;
}
