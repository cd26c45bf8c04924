export type SyncState = 'pending' | 'failed';

/** A server entity with the queued mutations applied. Without `syncState` it is synced. */
export type Local<Entity> = Entity & { syncState?: SyncState };

/** The user, zone and moment for which "open", "mine" and "overdue" are evaluated. */
export interface Viewer {
  userId: string;
  timeZone: string;
  now: Date;
}
