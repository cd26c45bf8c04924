import { StatusBar } from 'expo-status-bar';
import { useEffect, type PropsWithChildren } from 'react';
import { Appearance, useColorScheme, View } from 'react-native';

import { useThemePreference } from './themePreference';
import { darkTheme, lightTheme } from './tokens';
import { ThemeContext } from './useTheme';

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useThemePreference((state) => state.preference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  // Date pickers, share sheets and other system views follow the native color scheme.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
  }, [preference]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <View style={{ flex: 1, backgroundColor: theme.colors.background }}>{children}</View>
    </ThemeContext>
  );
}
