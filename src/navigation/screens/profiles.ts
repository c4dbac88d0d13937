import { OwnProfileScreen } from '../../screens/profiles/OwnProfileScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type ProfileParamList = {
  OwnProfile: undefined;
  Profile: { userId: string };
};

export const profileScreens: ScreenDefinitions<ProfileParamList> = {
  OwnProfile: { component: OwnProfileScreen, path: 'me' },
};
