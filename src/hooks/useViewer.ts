import { useMemo } from 'react';

import type { Viewer } from '../offline/types';
import { useNow } from './dates/useNow';
import { useCurrentUser } from './session/useCurrentUser';

/** Changes once a minute, so that an event leaves the open items when it ends. */
export function useViewer(): Viewer {
  const { id: userId, timeZone } = useCurrentUser();
  const nowMs = useNow();
  return useMemo(() => ({ userId, timeZone, now: new Date(nowMs) }), [userId, timeZone, nowMs]);
}
