import { classifiedScreens, type ClassifiedParamList } from './classifieds';
import { feedScreens, type FeedParamList } from './feed';
import { groupScreens, type GroupParamList } from './groups';
import { messageScreens, type MessageParamList } from './messages';
import {
  notificationScreens,
  type NotificationParamList,
} from './notifications';
import {
  organisationScreens,
  type OrganisationParamList,
} from './organisations';
import { profileScreens, type ProfileParamList } from './profiles';
import { routeEditorScreens, type RouteEditorParamList } from './routeEditor';
import { routeScreens, type RouteParamList } from './routes';
import { runScreens, type RunParamList } from './runs';
import { safetyScreens, type SafetyParamList } from './safety';
import { settingsScreens, type SettingsParamList } from './settings';
import {
  subscriptionScreens,
  type SubscriptionParamList,
} from './subscriptions';

export type SignedInParamList = ClassifiedParamList &
  FeedParamList &
  GroupParamList &
  MessageParamList &
  NotificationParamList &
  OrganisationParamList &
  ProfileParamList &
  RouteEditorParamList &
  RouteParamList &
  RunParamList &
  SafetyParamList &
  SettingsParamList &
  SubscriptionParamList;

export const signedInScreens = {
  ...classifiedScreens,
  ...feedScreens,
  ...groupScreens,
  ...messageScreens,
  ...notificationScreens,
  ...organisationScreens,
  ...profileScreens,
  ...routeEditorScreens,
  ...routeScreens,
  ...runScreens,
  ...safetyScreens,
  ...settingsScreens,
  ...subscriptionScreens,
};
