import { create } from 'zustand';

export interface SnackbarOptions {
  message: string;
  action?: { label: string; onPress: () => void };
  durationMs?: number;
}

interface SnackbarState {
  snackbar: SnackbarOptions | null;
  /** The measured height in points, by which floating buttons move up. */
  height: number;
}

export const useSnackbarStore = create<SnackbarState>(() => ({ snackbar: null, height: 0 }));

/** Replaces the current snackbar. It outlives the screen that showed it. */
export function showSnackbar(snackbar: SnackbarOptions): void {
  useSnackbarStore.setState({ snackbar });
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ snackbar: null });
}
