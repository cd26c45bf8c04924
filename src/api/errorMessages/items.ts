import { MAX_CHECKLIST_ENTRIES } from '../../config/items';
import { END_BEFORE_START_MESSAGE } from '../../utils/items/scheduleEdits';
import { DUPLICATE_TAG_NAME_MESSAGE } from '../../utils/tags/tagSchema';

/** The user's words for problem codes, and for field errors as `<field>.<code>`. */
export const itemErrorMessages: Record<string, string> = {
  'endAt.before_start': END_BEFORE_START_MESSAGE,
  'startAt.required': 'An event needs a start.',
  'recurrence.no_due_date': 'Only a task with a due date can repeat.',
  'checklist.too_many': `A checklist holds up to ${MAX_CHECKLIST_ENTRIES} steps.`,
  'fireAt.too_many': 'You can have up to 20 upcoming reminders on one Tak.',
  'fireAt.in_past': 'The reminder’s time had already passed.',
  'offsetMinutes.no_date': 'The reminder followed a date that has been removed.',
  'name.duplicate': DUPLICATE_TAG_NAME_MESSAGE,
  file_too_large: 'The file is larger than 50 MB.',
  unsupported_file: 'Programs and scripts can’t be attached.',
};
