import type { ReportTargetType } from '../../api/generated';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SafetyParamList = {
  Report: { targetType: ReportTargetType; targetId: string };
  BlockedUsers: undefined;
  Moderation: undefined;
  DeleteAccount: undefined;
};

export const safetyScreens: ScreenDefinitions<SafetyParamList> = {
  Report: { component: ReportScreen, isModal: true },
};
