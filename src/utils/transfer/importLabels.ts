import { ApiError } from '../../api/ApiError';
import { getErrorMessage } from '../../api/errorMessages';
import type {
  ImportFormat,
  ImportPreview,
  ImportProblem,
  ImportProblemCode,
} from '../../api/schema.gen';
import { formatCount } from '../text';

export const IMPORT_FORMAT_LABELS: Record<ImportFormat, string> = {
  todoist: 'From Todoist',
  asana: 'From Asana',
  trello: 'From Trello',
  spreadsheet: 'From a spreadsheet',
  tercet: 'From Tercet',
};

const fileErrorMessages: Record<string, string> = {
  import_empty: 'The file is empty.',
  import_not_utf8:
    'It isn’t a text file that Tercet can read. In your spreadsheet app, save it as “CSV UTF-8” and try again.',
  import_malformed: 'The file is damaged or cut short, or a quotation mark is never closed.',
  import_no_title_column: 'It needs a heading row with a column called Title, Task or Name.',
  import_unknown_format: 'This JSON file isn’t a Trello board or a Tercet export.',
  import_newer_version: 'It was exported by a newer version of Tercet than this server runs.',
  import_too_many_rows: 'It has more than 20,000 rows. Split it into smaller files.',
  import_too_large: 'It is larger than 20 MB. Split it into smaller files.',
};

const problemDescriptions: Record<ImportProblemCode, (value: string) => string> = {
  missing_title: () => 'It has no title.',
  body_too_long: () => 'Its notes are longer than 20,000 characters.',
  extra_cells: () => 'It has more cells than the heading row. A comma may need quotation marks.',
  archived: () => 'It is archived.',
  no_parent: () => 'It is a comment with no task above it.',
  invalid_item: () => 'Its dates, repeat rule or size are outside what Tercet can hold.',
  title_shortened: () => 'The title is shortened to 200 characters.',
  unreadable_date: (value) => `“${value}” isn’t a date or time that Tercet can read.`,
  invalid_schedule: () => 'An event needs a start, and can’t end before it.',
  unreadable_value: (value) => `“${value}” has no match in Tercet.`,
  unknown_person: (value) => `${value} isn’t in this project.`,
  tag_not_kept: (value) => `“${value}” is too long for a tag, or there are too many tags.`,
  checklist_not_kept: (value) => `“${value}” doesn’t fit in the checklist.`,
};

/** Reports whether `error` is about the file itself, so that retrying cannot help. */
export function isFileError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.code in fileErrorMessages;
}

export function getImportErrorMessage(error: unknown): string {
  if (!isFileError(error)) return getErrorMessage(error);
  const line = /\bline (\d+)/.exec(error.message)?.[1];
  return [fileErrorMessages[error.code], line && `Check line ${line}.`].filter(Boolean).join(' ');
}

export function describeProblem({ code, value }: ImportProblem): string {
  return problemDescriptions[code](value);
}

export function countImportedItems(preview: ImportPreview): number {
  return preview.taskCount + preview.eventCount + preview.noteCount + preview.quickNoteCount;
}

/** "3 Taks", or "3 Taks and 1 quick note". `totalCount` includes the quick notes. */
export function formatImportCount(totalCount: number, quickNoteCount: number): string {
  const itemCount = totalCount - quickNoteCount;
  return [
    itemCount > 0 && formatCount(itemCount, 'Tak'),
    quickNoteCount > 0 && formatCount(quickNoteCount, 'quick note'),
  ]
    .filter(Boolean)
    .join(' and ');
}

/** Returns a line such as "12 tasks · 1 event · 3 new tags". */
export function summarizePreview(preview: ImportPreview): string {
  const counts: [count: number, singular: string][] = [
    [preview.taskCount, 'task'],
    [preview.eventCount, 'event'],
    [preview.noteCount, 'note'],
    [preview.quickNoteCount, 'quick note'],
    [preview.checklistEntryCount, 'checklist step'],
    [preview.commentCount, 'comment'],
    [preview.reminderCount, 'reminder'],
    [preview.newTagNames.length, 'new tag'],
  ];
  return counts
    .filter(([count]) => count > 0)
    .map(([count, singular]) => formatCount(count, singular))
    .join(' · ');
}
