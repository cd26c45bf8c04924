import { createContext, useContext, type ReactNode } from 'react';
import { createStore } from 'zustand';

interface Overlay {
  id: string;
  content: ReactNode;
  /** True while the exit animation runs, after the owner has unmounted. */
  isClosing: boolean;
}

/** Returns the highest overlay that is not closing. */
export function getTopOverlay(overlays: readonly Overlay[]): Overlay | undefined {
  return overlays.filter((overlay) => !overlay.isClosing).at(-1);
}

/**
 * Holds the sheets drawn above the navigator, lowest first. Each host has its own, so that no
 * sheet outlives the account whose data it shows.
 */
export function createOverlayStore() {
  const state = createStore<Overlay[]>(() => []);
  const updateOverlays = (getOverlays: (overlays: Overlay[]) => Overlay[]) =>
    state.setState(getOverlays, true);

  return {
    state,

    upsertOverlay(id: string, content: ReactNode): void {
      const overlay = { id, content, isClosing: false };
      updateOverlays((overlays) =>
        overlays.some((entry) => entry.id === id)
          ? overlays.map((entry) => (entry.id === id ? overlay : entry))
          : [...overlays, overlay],
      );
    },

    closeOverlay(id: string): void {
      updateOverlays((overlays) =>
        overlays.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
      );
    },

    removeOverlay(id: string): void {
      updateOverlays((overlays) => overlays.filter((entry) => entry.id !== id));
    },
  };
}

type OverlayStore = ReturnType<typeof createOverlayStore>;

export const OverlayStoreContext = createContext<OverlayStore | null>(null);

export function useOverlayStore(): OverlayStore {
  const store = useContext(OverlayStoreContext);
  if (!store) throw new Error('A Sheet must be rendered inside OverlayHost');
  return store;
}
