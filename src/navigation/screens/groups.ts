import type { ScreenDefinitions } from '../screenDefinition';

export type GroupParamList = {
  Group: { groupId: string; tab?: 'runs' | 'members' | 'pending' };
  MyGroups: undefined;
  CreateGroup: undefined;
};

export const groupScreens: ScreenDefinitions<GroupParamList> = {};
