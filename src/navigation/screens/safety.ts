import type { ScreenDefinitions } from '../screenDefinition';

export type SafetyParamList = {
  BlockedUsers: undefined;
  Moderation: undefined;
  DeleteAccount: undefined;
};

export const safetyScreens: ScreenDefinitions<SafetyParamList> = {};
