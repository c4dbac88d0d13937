import type { ScreenDefinitions } from '../screenDefinition';

export type RouteEditorParamList = {
  RouteEditor: undefined;
};

export const routeEditorScreens: ScreenDefinitions<RouteEditorParamList> = {};
