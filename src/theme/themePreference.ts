import { create } from 'zustand';

export type ThemePreference = 'dark' | 'light' | 'system';

export const useThemePreference = create<{ preference: ThemePreference }>(() => ({
  preference: 'dark',
}));
