import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface Overlay {
  id: string;
  content: ReactNode;
  /** True while the exit animation runs, after the owner has unmounted. */
  isClosing: boolean;
}

/** The sheets drawn above the navigator, lowest first. */
export const useOverlayStore = create<{ overlays: Overlay[] }>(() => ({ overlays: [] }));

function updateOverlays(update: (overlays: Overlay[]) => Overlay[]): void {
  useOverlayStore.setState((state) => ({ overlays: update(state.overlays) }));
}

export function upsertOverlay(id: string, content: ReactNode): void {
  const overlay = { id, content, isClosing: false };
  updateOverlays((overlays) =>
    overlays.some((entry) => entry.id === id)
      ? overlays.map((entry) => (entry.id === id ? overlay : entry))
      : [...overlays, overlay],
  );
}

export function closeOverlay(id: string): void {
  updateOverlays((overlays) =>
    overlays.map((entry) => (entry.id === id ? { ...entry, isClosing: true } : entry)),
  );
}

export function removeOverlay(id: string): void {
  updateOverlays((overlays) => overlays.filter((entry) => entry.id !== id));
}
