import { create } from 'zustand';

/** The project that quick add last used outside a project, which it offers again. */
export const useQuickAddProjectStore = create<{ projectId: string | null }>(() => ({
  projectId: null,
}));
