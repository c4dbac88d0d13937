import { MyRunsScreen } from '../../screens/runs/MyRunsScreen';
import { ParticipantsScreen } from '../../screens/runs/ParticipantsScreen';
import { PlanRunScreen } from '../../screens/runs/PlanRunScreen';
import { RunDetailScreen } from '../../screens/runs/RunDetailScreen';
import { RunMapScreen } from '../../screens/runs/RunMapScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type RunParamList = {
  RunDetail: { runId: string };
  RunMap: { runId: string };
  Participants: { runId: string };
  PlanRun:
    | {
        groupId?: string;
        /** Publishes a race or event of this organisation. */
        organisationId?: string;
        routeId?: string;
        /** Edits this run. */
        editedRunId?: string;
        /** Starts a new run from this run's values. */
        duplicatedRunId?: string;
      }
    | undefined;
  MyRuns: undefined;
};

export const runScreens: ScreenDefinitions<RunParamList> = {
  RunDetail: {
    component: RunDetailScreen,
    path: 'runs/:runId',
    idParam: 'runId',
  },
  RunMap: { component: RunMapScreen },
  Participants: {
    component: ParticipantsScreen,
    path: 'runs/:runId/participants',
    idParam: 'runId',
  },
  PlanRun: { component: PlanRunScreen, isModal: true, path: 'plan-run' },
  MyRuns: { component: MyRunsScreen, path: 'me/runs' },
};
