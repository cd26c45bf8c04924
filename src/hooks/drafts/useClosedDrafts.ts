import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';

import type { Draft } from '../../offline/DraftStore';
import { useAccount } from '../useAccount';

/** Returns the drafts whose form closed without a save or a discard. */
export function useClosedDrafts(): Draft[] {
  return useStore(
    useAccount().drafts.state,
    useShallow(({ drafts, openKeys }) => drafts.filter(({ key }) => !openKeys.includes(key))),
  );
}
