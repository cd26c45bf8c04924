import type { MutationDefinition } from '../queue/defineMutation';
import { attachmentMutations } from './attachments';
import { commentMutations } from './comments';
import { filterMutations } from './filters';
import { inboxMutations } from './inbox';
import { itemMutations } from './items';
import { projectMutations } from './projects';
import { quickNoteMutations } from './quickNotes';
import { reminderMutations } from './reminders';
import { tagMutations } from './tags';

const groups: Record<string, MutationDefinition>[] = [
  projectMutations,
  tagMutations,
  itemMutations,
  commentMutations,
  reminderMutations,
  attachmentMutations,
  filterMutations,
  quickNoteMutations,
  inboxMutations,
];

/** Every kind that a stored queue entry can name. */
export const mutationDefinitions = groups.flatMap((group) => Object.values(group));
