import { ImportRouteScreen } from '../../screens/routes/ImportRouteScreen';
import { LibraryRouteScreen } from '../../screens/routes/LibraryRouteScreen';
import { MyRoutesScreen } from '../../screens/routes/MyRoutesScreen';
import { RoutePickerScreen } from '../../screens/routes/RoutePickerScreen';
import type { PickedDocument } from '../../services/files';
import type { ScreenDefinitions } from '../screenDefinition';

export type RouteParamList = {
  LibraryRoute: { routeId: string };
  MyRoutes: undefined;
  RoutePicker: undefined;
  ImportRoute: { file: PickedDocument; returnTo?: 'PlanRun' };
};

export const routeScreens: ScreenDefinitions<RouteParamList> = {
  LibraryRoute: { component: LibraryRouteScreen, path: 'routes/:routeId' },
  MyRoutes: { component: MyRoutesScreen, path: 'my-routes' },
  RoutePicker: { component: RoutePickerScreen, isModal: true },
  ImportRoute: { component: ImportRouteScreen, isModal: true },
};
