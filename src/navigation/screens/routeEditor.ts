import type { ScreenDefinitions } from '../screenDefinition';

export type RouteEditorParamList = {
  RouteEditor: { returnTo?: 'PlanRun' } | undefined;
};

export const routeEditorScreens: ScreenDefinitions<RouteEditorParamList> = {};
