import type { ScreenDefinitions } from '../screenDefinition';

export type RouteParamList = {
  LibraryRoute: { routeId: string };
  MyRoutes: undefined;
  RoutePicker: undefined;
  ImportRoute: { returnTo?: 'PlanRun' } | undefined;
};

export const routeScreens: ScreenDefinitions<RouteParamList> = {};
