export type { ColorName } from './colors';
export * from './palettes';
export * from './tokens';
export * from './typography';
export { createThemedStyles, useTheme } from './useTheme';
