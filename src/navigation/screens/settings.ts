import type { ScreenDefinitions } from '../screenDefinition';

export type SettingsParamList = {
  UserSettings: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {};
