import { RunDetailScreen } from '../../screens/runs/RunDetailScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type RunParamList = {
  RunDetail: { runId: string };
  PlanRun: { groupId?: string; routeId?: string } | undefined;
  MyRuns: undefined;
};

export const runScreens: ScreenDefinitions<RunParamList> = {
  RunDetail: { component: RunDetailScreen, path: 'runs/:runId' },
};
