import type { ScreenDefinitions } from '../screenDefinition';

export type RouteParamList = {
  LibraryRoute: { routeId: string };
  MyRoutes: undefined;
};

export const routeScreens: ScreenDefinitions<RouteParamList> = {};
