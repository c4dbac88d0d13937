import { EditProfileScreen } from '../../screens/profiles/EditProfileScreen';
import { FollowersScreen } from '../../screens/profiles/FollowersScreen';
import { FollowingScreen } from '../../screens/profiles/FollowingScreen';
import { OwnProfileScreen } from '../../screens/profiles/OwnProfileScreen';
import { ProfileScreen } from '../../screens/profiles/ProfileScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type ProfileParamList = {
  OwnProfile: undefined;
  EditProfile: undefined;
  Profile: { userId: string };
  Followers: { userId: string } | { organisationId: string };
  Following: { userId: string };
};

export const profileScreens: ScreenDefinitions<ProfileParamList> = {
  OwnProfile: { component: OwnProfileScreen, path: 'me' },
  EditProfile: { component: EditProfileScreen, isModal: true },
  Profile: { component: ProfileScreen, path: 'users/:userId' },
  Followers: { component: FollowersScreen },
  Following: { component: FollowingScreen },
};
