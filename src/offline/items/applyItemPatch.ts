import type { CreateItemRequest, Item, UpdateItemRequest } from '../../api/schema.gen';
import { isDone } from '../../utils/items/status';
import type { ApplyContext } from '../queue/defineMutation';
import { applyChecklistOperation } from './applyChecklistOperation';

function changeIds(ids: string[], addedIds: string[] = [], removedIds: string[] = []): string[] {
  return [...new Set([...ids, ...addedIds])].filter((id) => !removedIds.includes(id));
}

/** In a patch, undefined keeps the current value and null clears it. */
function getPatched<Value>(patched: Value | undefined, current: Value): Value {
  return patched === undefined ? current : patched;
}

function getSchedule(item: Item, patch: UpdateItemRequest) {
  const type = patch.type ?? item.type;
  const dueAt = getPatched(patch.dueAt, item.dueAt);
  if (type !== 'event') {
    const inheritedDueAt = item.type === 'event' ? (item.dueAt ?? item.startAt) : item.dueAt;
    return { dueAt: getPatched(patch.dueAt, inheritedDueAt), startAt: null, endAt: null };
  }
  const ownStartAt = getPatched(patch.startAt, item.startAt);
  const startAt = ownStartAt ?? dueAt;
  const endAt = getPatched(patch.endAt, item.endAt) ?? startAt;
  return { dueAt: ownStartAt ? dueAt : null, startAt, endAt };
}

/** `next` is `item` with its new type and assignees. Marking a note changes one's own state only. */
function resolveStatus(item: Item, next: Item, patch: UpdateItemRequest, userId: string) {
  const isMarkedDone = isDone({ status: patch.status ?? item.status });
  if (next.type !== 'note')
    return { status: isMarkedDone ? 'completed' : 'open', readByIds: [] } as const;

  const isMarked = patch.status !== undefined || item.type !== 'note';
  const otherReaderIds = changeIds(item.readByIds, [], [userId]);
  const markedReaderIds = isMarkedDone ? [...otherReaderIds, userId] : otherReaderIds;
  const readByIds = isMarked ? markedReaderIds : item.readByIds;
  const isReadByAssignees =
    next.assigneeIds.length > 0 && next.assigneeIds.every((id) => readByIds.includes(id));
  const status = readByIds.includes(userId) || isReadByAssignees ? 'read' : 'unread';
  return { status, readByIds } as const;
}

/** Predicts what the server makes of `patch`. */
export function applyItemPatch(
  item: Item,
  patch: UpdateItemRequest,
  { userId, queuedAt }: ApplyContext,
): Item {
  const next: Item = {
    ...item,
    ...getSchedule(item, patch),
    type: patch.type ?? item.type,
    title: patch.title?.trim() ?? item.title,
    body: patch.body ?? item.body,
    allDay: patch.allDay ?? item.allDay,
    assigneeIds: changeIds(item.assigneeIds, patch.addAssigneeIds, patch.removeAssigneeIds),
    tagIds: changeIds(item.tagIds, patch.addTagIds, patch.removeTagIds),
    checklist: (patch.checklistOperations ?? []).reduce(applyChecklistOperation, item.checklist),
    updatedAt: queuedAt,
  };
  const { status, readByIds } = resolveStatus(item, next, patch, userId);
  const canRepeat = next.type === 'task' && next.dueAt !== null;
  return {
    ...next,
    status,
    readByIds: [...readByIds],
    actionedAt: isDone({ status }) === isDone(item) ? item.actionedAt : queuedAt,
    recurrence: canRepeat ? getPatched(patch.recurrence, item.recurrence) : null,
  };
}

/** Predicts the item that the server creates from `request`. */
export function createLocalItem(
  id: string,
  projectId: string,
  request: CreateItemRequest,
  context: ApplyContext,
): Item {
  const emptyItem: Item = {
    id,
    projectId,
    version: 0,
    type: request.type,
    title: '',
    body: '',
    status: 'open',
    dueAt: null,
    startAt: null,
    endAt: null,
    allDay: false,
    sortKey: -Date.parse(context.queuedAt),
    pinned: false,
    assigneeIds: request.assigneeIds ?? [],
    tagIds: request.tagIds ?? [],
    readByIds: [],
    checklist: request.checklist ?? [],
    recurrence: null,
    nextOccurrenceId: null,
    commentCount: 0,
    attachmentCount: 0,
    externalRefs: [],
    createdBy: context.userId,
    createdAt: context.queuedAt,
    updatedAt: context.queuedAt,
    actionedAt: null,
    deletedAt: null,
  };
  return applyItemPatch(emptyItem, request, context);
}
