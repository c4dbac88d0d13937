import { AboutScreen } from '../../screens/settings/AboutScreen';
import { AccountEmailScreen } from '../../screens/settings/AccountEmailScreen';
import { ChangePasswordScreen } from '../../screens/settings/ChangePasswordScreen';
import { UserSettingsScreen } from '../../screens/settings/UserSettingsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type SettingsParamList = {
  UserSettings: undefined;
  AccountEmail: undefined;
  ChangePassword: undefined;
  About: undefined;
};

export const settingsScreens: ScreenDefinitions<SettingsParamList> = {
  UserSettings: { component: UserSettingsScreen, path: 'settings' },
  AccountEmail: { component: AccountEmailScreen },
  ChangePassword: { component: ChangePasswordScreen },
  About: { component: AboutScreen },
};
