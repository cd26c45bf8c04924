import { create } from 'zustand';

/** Carries "Forgot your password?" across the sign-in, which remounts every screen. */
export const usePasswordResetStore = create<{ userId: string | null }>(() => ({ userId: null }));
