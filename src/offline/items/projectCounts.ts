import type { Item, Project } from '../../api/schema.gen';
import { getDayKey, isOverdue } from '../../utils/dates';
import { isDone } from '../../utils/items/status';
import type { Viewer } from '../types';
import { isItemOpen } from './itemFilter';

/** Returns `project` with its counts moved by one item's change. Undefined means absent. */
export function adjustProjectCounts<Row extends Project>(
  project: Row,
  before: Item | undefined,
  after: Item | undefined,
  viewer: Viewer,
): Row {
  if ((after ?? before)?.projectId !== project.id) return project;
  const today = getDayKey(viewer.now.getTime(), viewer.timeZone);
  const adjustCount = (count: number, isCounted: (item: Item) => boolean) =>
    Math.max(
      0,
      count + Number(!!after && isCounted(after)) - Number(!!before && isCounted(before)),
    );
  return {
    ...project,
    openItemCount: adjustCount(project.openItemCount, (item) => isItemOpen(item, viewer)),
    overdueItemCount: adjustCount(
      project.overdueItemCount,
      (item) => !isDone(item) && isOverdue(item, today, viewer.timeZone),
    ),
    doneItemCount: adjustCount(project.doneItemCount, isDone),
    totalItemCount: adjustCount(project.totalItemCount, () => true),
  };
}
