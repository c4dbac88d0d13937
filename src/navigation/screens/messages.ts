import type { ScreenDefinitions } from '../screenDefinition';

export type MessageParamList = {
  Thread: { userId: string; runId?: string; classifiedAdId?: string };
};

export const messageScreens: ScreenDefinitions<MessageParamList> = {};
