import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { DiscoverSegment } from '../api/generated';
import type { SignedInParamList } from './screens';
import type { SignedOutParamList } from './screens/signedOut';

export type TabParamList = {
  Discover: { segment?: DiscoverSegment } | undefined;
  Runs: undefined;
  Routes: undefined;
  Feed: undefined;
  Messages: undefined;
};

export type RootParamList = SignedOutParamList &
  SignedInParamList & {
    Onboarding: undefined;
    Tabs: NavigatorScreenParams<TabParamList> | undefined;
  };

export type ScreenProps<Name extends keyof RootParamList> =
  NativeStackScreenProps<RootParamList, Name>;

type AppParamList = RootParamList;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends AppParamList {}
  }
}
