import type { PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';

import { useThemePreference } from './themePreference';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useThemePreference((state) => state.preference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>{children}</ThemeContext>
  );
}
