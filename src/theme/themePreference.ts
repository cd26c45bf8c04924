import { z } from 'zod/v3';
import { create } from 'zustand';

import type { Services } from '../services/Services';

const STORAGE_KEY = 'themePreference';
const themePreferenceSchema = z.enum(['dark', 'light', 'system']);

export type ThemePreference = z.infer<typeof themePreferenceSchema>;
type Storage = Services['keyValueStorage'];

export const useThemePreference = create<{ preference: ThemePreference }>(() => ({
  preference: 'dark',
}));

export async function loadThemePreference(storage: Storage): Promise<void> {
  const { data: preference } = themePreferenceSchema.safeParse(await storage.getItem(STORAGE_KEY));
  if (preference) useThemePreference.setState({ preference });
}

export async function saveThemePreference(
  storage: Storage,
  preference: ThemePreference,
): Promise<void> {
  useThemePreference.setState({ preference });
  await storage.setItem(STORAGE_KEY, preference);
}
