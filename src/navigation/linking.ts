import type { LinkingOptions } from '@react-navigation/native';
import { LINK_PREFIX } from '../config/links';
import { signedInScreens } from './screens';
import type { RootParamList } from './types';

const screenPaths = Object.fromEntries(
  Object.entries(signedInScreens).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  ),
);

export const linking: LinkingOptions<RootParamList> = {
  prefixes: [LINK_PREFIX],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Discover: 'discover',
          Runs: 'runs',
          Routes: 'routes',
          Feed: 'feed',
          Messages: 'messages',
        },
      },
      ...screenPaths,
    },
  },
};
