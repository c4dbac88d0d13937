import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import {
  darkPalette,
  darkTints,
  lightPalette,
  lightTints,
  type Palette,
  type Tint,
} from './colors';

export interface AppTheme {
  isDark: boolean;
  colors: Palette;
  tints: Tint[];
}

export const lightTheme: AppTheme = {
  isDark: false,
  colors: lightPalette,
  tints: lightTints,
};
export const darkTheme: AppTheme = {
  isDark: true,
  colors: darkPalette,
  tints: darkTints,
};

export const AppThemeContext = createContext(lightTheme);

export function useAppTheme(): AppTheme {
  return useContext(AppThemeContext);
}

/** Builds a style sheet for each theme and returns the hook that selects the current one. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useAppTheme().isDark ? darkStyles : lightStyles;
  };
}

/** Returns the same tint for the same key, such as a user id. */
export function useTint(key: string): Tint {
  const { tints } = useAppTheme();
  const hash = [...key].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return tints[hash % tints.length];
}
