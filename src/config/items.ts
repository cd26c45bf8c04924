import type { ItemType } from '../api/schema.gen';

export const ITEM_TYPES: ItemType[] = ['task', 'event', 'note'];

// Text limits count Unicode code points, as the server does.
export const MAX_TITLE_LENGTH = 200;
export const MAX_BODY_LENGTH = 20_000;
export const MAX_COMMENT_LENGTH = 4000;
export const MAX_CHECKLIST_ENTRY_LENGTH = 500;

export const MAX_CHECKLIST_ENTRIES = 200;
export const MAX_MENTIONS = 50;
export const MAX_RECURRENCE_INTERVAL = 365;
export const RESTORE_PERIOD_DAYS = 30;

/** The time that an all-day date stands for when a time is needed. */
export const DEFAULT_TIME_OF_DAY = '09:00';
