import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { useDeviceEvents } from '../hooks/useDeviceEvents';
import { useIncomingNotifications } from '../hooks/useIncomingNotifications';
import { useAppSelector } from '../store/hooks';
import { useAppTheme, type AppTheme } from '../styles/theme';
import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

function buildNavigationTheme({ isDark, colors }: AppTheme): Theme {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.background },
  };
}

export function AppNavigation() {
  const theme = useAppTheme();
  const isSessionRestored = useAppSelector(state => state.session.isRestored);
  useDeviceEvents();
  useIncomingNotifications();

  if (!isSessionRestored) {
    return null;
  }
  return (
    <NavigationContainer theme={buildNavigationTheme(theme)} linking={linking}>
      <RootNavigator />
    </NavigationContainer>
  );
}
