import { useMemo, useRef, useState } from 'react';

import { quickNoteMutations } from '../../offline/mutations/quickNotes';
import type { SelectionChange } from '../../utils/items/selection';
import { createBlankNote, type SharingPatch } from '../../utils/quickNotes/localNote';
import type { NoteEdit } from '../../utils/quickNotes/mergeNoteEdit';
import { useProject } from '../projects/useProject';
import { useAccount } from '../useAccount';
import { useQuickNote } from './useQuickNote';

export interface NoteActions {
  saveEdit(edit: NoteEdit): Promise<void>;
  updateSharing(patch: SharingPatch): Promise<void>;
  changeTags(change: SelectionChange): Promise<void>;
  deleteNote(): Promise<void>;
}

/** A new note is created by its first change, so that opening and leaving adds no blank note. */
export function useEditableNote(projectId: string, id: string, isNew: boolean) {
  const { queue, userId } = useAccount();
  const { project } = useProject(projectId);
  const [isCreated, setIsCreated] = useState(!isNew);
  const creation = useRef<Promise<void>>(undefined);
  const { note: savedNote, ...queryState } = useQuickNote(projectId, id, isCreated);

  const target = { id, projectId };
  const viewScope = project?.visibility === 'transparent' ? 'project' : 'contributors';
  const blankNote = useMemo(
    () => createBlankNote({ id, projectId, viewScope }, userId, new Date().toISOString()),
    [id, projectId, viewScope, userId],
  );
  const note = savedNote ?? (isCreated ? undefined : blankNote);

  /** Every action waits here, which keeps them in order behind the creation. */
  async function ensureCreated(): Promise<void> {
    if (!isCreated) {
      creation.current ??= queue.enqueue(quickNoteMutations.create, { ...target, viewScope });
    }
    try {
      await creation.current;
    } catch (error) {
      creation.current = undefined;
      throw error;
    }
  }

  if (savedNote && !isCreated) setIsCreated(true);

  const actions: NoteActions = {
    async saveEdit(edit) {
      await ensureCreated();
      await queue.enqueue(quickNoteMutations.save, { ...target, edits: [edit] });
    },
    async updateSharing(patch) {
      await ensureCreated();
      await queue.enqueue(quickNoteMutations.updateSharing, { ...target, patch });
    },
    async changeTags({ addedIds, removedIds }) {
      await ensureCreated();
      await queue.enqueue(quickNoteMutations.updateTags, {
        ...target,
        addTagIds: addedIds,
        removeTagIds: removedIds,
      });
    },
    async deleteNote() {
      if (savedNote) await queue.enqueue(quickNoteMutations.remove, target);
    },
  };

  return { note, actions, ...queryState };
}
