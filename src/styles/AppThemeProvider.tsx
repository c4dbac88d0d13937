import type { PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { AppThemeContext, darkTheme, lightTheme } from './theme';

export function AppThemeProvider({ children }: PropsWithChildren) {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const isDark =
    (appearance === 'system' ? systemScheme : appearance) === 'dark';
  return (
    <AppThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </AppThemeContext>
  );
}
