import { RouteEditorScreen } from '../../screens/routeEditor/RouteEditorScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type RouteEditorParamList = {
  RouteEditor: { returnTo?: 'PlanRun' } | undefined;
};

export const routeEditorScreens: ScreenDefinitions<RouteEditorParamList> = {
  RouteEditor: {
    component: RouteEditorScreen,
    isModal: true,
    path: 'route-editor',
  },
};
