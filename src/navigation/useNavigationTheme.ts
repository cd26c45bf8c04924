import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useTheme } from '../theme';

/** Gives the navigators' own surfaces the app's colors, so that no transition flashes white. */
export function useNavigationTheme(): Theme {
  const { colors, isDark } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.background,
        card: colors.chrome,
        text: colors.text,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [colors, isDark],
  );
}
