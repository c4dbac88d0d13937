import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { AppThemeContext, darkTheme, lightTheme } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';

  // System pickers, share sheets and Android's navigation bar follow the app's choice too.
  useEffect(() => {
    Appearance.setColorScheme(
      appearance === 'system' ? 'unspecified' : appearance,
    );
  }, [appearance]);

  return (
    <AppThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppThemeContext>
  );
}
