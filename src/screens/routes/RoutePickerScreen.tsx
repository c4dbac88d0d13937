import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RouteBrowser } from '../../components/routes/RouteBrowser';
import type { ScreenProps } from '../../navigation/types';

/** Plan run's "From library". */
export function RoutePickerScreen({ navigation }: ScreenProps<'RoutePicker'>) {
  return (
    <Screen>
      <ScreenHeader isModal title="Choose a route" />
      <RouteBrowser
        returnTo="PlanRun"
        onOpen={routeId =>
          navigation.popTo('PlanRun', { routeId }, { merge: true })
        }
      />
    </Screen>
  );
}
