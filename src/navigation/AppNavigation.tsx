import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { useIncomingNotifications } from '../hooks/useIncomingNotifications';
import { useServices } from '../services';
import { useAppSelector } from '../store/hooks';
import { useAppTheme, type AppTheme } from '../styles/theme';
import { createLinkingOptions } from './linking';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ isDark, colors }: AppTheme): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

interface AppNavigationProps {
  isLaunchLinkIgnored: boolean;
}

export function AppNavigation({ isLaunchLinkIgnored }: AppNavigationProps) {
  const theme = useAppTheme();
  const isSessionRestored = useAppSelector(state => state.session.isRestored);
  const { push } = useServices();
  const [isReady, setIsReady] = useState(false);
  const linking = useMemo(
    () =>
      createLinkingOptions({
        push,
        isNavigationReady: isReady,
        isLaunchLinkIgnored,
      }),
    [push, isReady, isLaunchLinkIgnored],
  );
  useDeviceEvents();
  useIncomingNotifications();

  if (!isSessionRestored) {
    return null;
  }
  return (
    <NavigationContainer
      theme={buildNavigationTheme(theme)}
      linking={linking}
      onReady={() => setIsReady(true)}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
