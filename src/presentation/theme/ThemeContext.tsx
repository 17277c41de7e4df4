import { createContext, type PropsWithChildren, type ReactNode, useContext } from 'react';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { usePreferences } from '../stores/preferencesStore';
import { darkTheme, lightTheme, type Theme } from './tokens';

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = usePreferences(state => state.themeMode);
  const systemScheme = useColorScheme();
  const isDark = (themeMode === 'system' ? systemScheme : themeMode) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
