import type { ReportTargetType } from '../../api/generated';
import type { QueueName } from '../../components/safety/moderationQueues';
import { BlockedUsersScreen } from '../../screens/safety/BlockedUsersScreen';
import { DeleteAccountScreen } from '../../screens/safety/DeleteAccountScreen';
import { ModerationScreen } from '../../screens/safety/ModerationScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SafetyParamList = {
  Report: { targetType: ReportTargetType; targetId: string };
  BlockedUsers: undefined;
  Moderation: { isDecided: boolean; queueName: QueueName } | undefined;
  DeleteAccount: undefined;
};

export const safetyScreens: ScreenDefinitions<SafetyParamList> = {
  Report: { component: ReportScreen, isModal: true },
  BlockedUsers: { component: BlockedUsersScreen, path: 'settings/blocked' },
  Moderation: { component: ModerationScreen, path: 'moderation' },
  DeleteAccount: { component: DeleteAccountScreen },
};
