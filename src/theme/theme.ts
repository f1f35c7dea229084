import { createContext, use } from 'react';
import type { ImageStyle, TextStyle, ViewStyle } from 'react-native';

import { darkColors, lightColors, type Colors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

export const lightTheme: Theme = { isDark: false, colors: lightColors };
export const darkTheme: Theme = { isDark: true, colors: darkColors };

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds a style sheet for each theme and returns a hook that selects the current one. */
export function createThemedStyles<
  Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>,
>(createStyles: (theme: Theme) => Styles): () => Styles {
  const lightStyles = createStyles(lightTheme);
  const darkStyles = createStyles(darkTheme);
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
