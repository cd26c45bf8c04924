import { randomUUID } from 'node:crypto';

import { commentMutations } from '../../src/offline/mutations/comments';
import type { SimulatedPhone } from './SimulatedPhone';

/**
 * Makes edits on phones, and records what the server must hold afterwards. Both writers change an
 * item's title, checklist, comments and assignees. Only its creator changes its status. A disposable
 * item is deleted and restored, and the other writer leaves it alone, so no refusal is legitimate.
 */
export class EditSimulation {
  readonly expectedItems = new Map();
  private textCount = 0;

  constructor(private readonly projectId: string) {}

  async createItem(phone: SimulatedPhone, choice: number) {
    const title = this.createUniqueText();
    const id = await phone.actions.createItem(this.projectId, { type: 'task', title });
    this.expectedItems.set(id, {
      creator: phone,
      isDisposable: choice % 3 === 0,
      deletedItem: undefined,
      status: 'open',
      unreplacedTitles: new Set([title]),
      checklistTexts: [],
      commentTexts: [],
      assigneeIds: new Set(),
    });
  }

  /** A title may disappear only when someone who saw it replaces it. */
  editTitle = this.defineEdit(async (phone, item, expected) => {
    const title = this.createUniqueText();
    expected.unreplacedTitles.delete(item.title);
    expected.unreplacedTitles.add(title);
    await phone.actions.updateItem(item, { title });
  });

  addChecklistEntry = this.defineEdit(async (phone, item, expected) => {
    const text = this.createUniqueText();
    expected.checklistTexts.push(text);
    const checklistOperations = [{ kind: 'add', id: randomUUID(), text }];
    await phone.actions.updateItem(item, { checklistOperations });
  });

  addComment = this.defineEdit(async (phone, { id: itemId, projectId }, expected) => {
    const text = this.createUniqueText();
    expected.commentTexts.push(text);
    const comment = { id: randomUUID(), projectId, itemId, text, mentions: [], authorName: '' };
    await phone.account.queue.enqueue(commentMutations.create, comment);
  });

  toggleOwnAssignment = this.defineEdit(async (phone, item, { assigneeIds }) => {
    const { id } = phone.user;
    const wasAssigned = assigneeIds.delete(id);
    if (!wasAssigned) assigneeIds.add(id);
    await phone.actions.updateItem(item, {
      [wasAssigned ? 'removeAssigneeIds' : 'addAssigneeIds']: [id],
    });
  });

  toggleStatus = this.defineEdit(async (phone, item, expected) => {
    if (expected.creator !== phone) return;
    expected.status = expected.status === 'open' ? 'completed' : 'open';
    await phone.actions.updateItem(item, { status: expected.status });
  });

  deleteItem = this.defineEdit(async (phone, item, expected) => {
    if (!expected.isDisposable) return;
    expected.deletedItem = item;
    await phone.actions.deleteItem(item);
  });

  async restoreItem(phone: SimulatedPhone) {
    const expected = [...this.expectedItems.values()].findLast(
      ({ creator, deletedItem }) => creator === phone && deletedItem,
    );
    if (!expected) return;
    await phone.actions.restoreItem(expected.deletedItem);
    expected.deletedItem = undefined;
  }

  /** Picks among the newest items that the phone shows, so that the writers' edits collide. */
  private defineEdit(edit) {
    return async (phone: SimulatedPhone, choice: number) => {
      const candidateIds = [...this.expectedItems]
        .filter(([, { creator, isDisposable }]) => creator === phone || !isDisposable)
        .filter(([id, { deletedItem }]) => !deletedItem && phone.account.localItems.getItem(id))
        .map(([id]) => id)
        .slice(-5);
      const id = candidateIds[choice % candidateIds.length];
      if (id) await edit(phone, phone.account.localItems.getItem(id), this.expectedItems.get(id));
    };
  }

  private createUniqueText() {
    return `text ${++this.textCount}`;
  }
}
