import { darkColors, lightColors, type ColorName } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
}

export const darkTheme: Theme = { isDark: true, colors: darkColors };
export const lightTheme: Theme = { isDark: false, colors: lightColors };

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radii = { badge: 4, control: 8, card: 10, sheet: 16, round: 999 } as const;

/** Sizes in points. */
export const sizes = {
  touchTarget: 44,
  control: 48,
  header: 56,
  tabBar: 56,
  /** Bottom padding that lets the last row of a list scroll clear of a floating button. */
  floatingButtonClearance: 96,
} as const;

export const TRANSITION_DURATION_MS = 200;

export const MAX_FONT_SCALE = 2;

/** Caps text scaling in bars and other parts whose height cannot follow their text. */
export const COMPACT_FONT_SCALE = 1.3;

export const floatingShadow = '0 4px 12px rgba(0, 0, 0, 0.3)';
