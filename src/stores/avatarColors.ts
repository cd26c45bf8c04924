import { create } from 'zustand';

/** The avatar colors assigned to the members of the signed-in user's projects. */
export const useAvatarColorStore = create(() => ({ colorsByUserId: new Map<string, string>() }));
