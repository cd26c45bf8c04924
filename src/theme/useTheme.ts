import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext(darkTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
