import type { LinkingOptions } from '@react-navigation/native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../config/links';
import type { Push } from '../services/push';
import { signedInScreens } from './screens';
import type { RootParamList } from './types';

const screenPaths = Object.fromEntries(
  Object.entries(signedInScreens).flatMap(([name, { path }]) =>
    path ? [[name, path]] : [],
  ),
);

const LINK_CONFIG: LinkingOptions<RootParamList>['config'] = {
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
};

interface LinkingContext {
  push: Push;
  isNavigationReady: boolean;
  isLaunchLinkIgnored: boolean;
}

/** Returns the options that open deep links and pressed notifications. */
export function createLinkingOptions({
  push,
  isNavigationReady,
  isLaunchLinkIgnored,
}: LinkingContext): LinkingOptions<RootParamList> {
  return {
    prefixes: [LINK_PREFIX],
    config: LINK_CONFIG,
    // The default drops the link after 150 ms, which a cold start can exceed.
    getInitialURL: () => (isLaunchLinkIgnored ? null : Linking.getInitialURL()),
    subscribe(openUrl) {
      // The container would drop a link now, and push keeps a press until it has a listener.
      if (!isNavigationReady) {
        return undefined;
      }
      const linkSubscription = Linking.addEventListener('url', ({ url }) =>
        openUrl(url),
      );
      const unsubscribeFromPresses = push.onPress(path =>
        openUrl(LINK_PREFIX + path),
      );
      return () => {
        linkSubscription.remove();
        unsubscribeFromPresses();
      };
    },
  };
}
