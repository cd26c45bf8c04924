const darkColors = {
  chrome: '#05222F',
  background: '#0A3649',
  surface: '#0A455E',
  sectionHeader: '#072C3C',
  border: '#17566F',
  text: '#FFFFFF',
  textSecondary: '#B0C8D8',
  accent: '#4CCFCF',
  warning: '#F4C724',
  success: '#5FD3A2',
  danger: '#FF9A94',
  event: '#8CC8FF',
  note: '#C3B5FF',
  button: '#E6ECEF',
  onButton: '#05222F',
  accentTint: 'rgba(76, 207, 207, 0.18)',
  pressed: 'rgba(255, 255, 255, 0.08)',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export type ColorName = keyof typeof darkColors;

const lightColors: Record<ColorName, string> = {
  chrome: '#FFFFFF',
  background: '#EEF4F6',
  surface: '#FFFFFF',
  sectionHeader: '#F7FAFB',
  border: '#D3E0E6',
  text: '#05222F',
  textSecondary: '#4A6675',
  accent: '#08717A',
  warning: '#855F00',
  success: '#14714B',
  danger: '#B9262F',
  event: '#1760A8',
  note: '#5B45C2',
  button: '#05222F',
  onButton: '#FFFFFF',
  accentTint: 'rgba(8, 113, 122, 0.12)',
  pressed: 'rgba(5, 34, 47, 0.07)',
  backdrop: 'rgba(5, 34, 47, 0.5)',
};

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

/** Caps text scaling in bars and other parts whose height cannot follow their text. */
export const COMPACT_FONT_SCALE = 1.3;

export const floatingShadow = '0 4px 12px rgba(0, 0, 0, 0.3)';
