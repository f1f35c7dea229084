import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useAppSelector } from '../store/hooks';
import { selectThemeMode } from '../store/slices/preferencesSlice';
import { darkTheme, lightTheme, ThemeContext } from './theme';

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const themeMode = useAppSelector(selectThemeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
