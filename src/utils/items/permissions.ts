import type { Item, Member, Project } from '../../api/schema.gen';

type ItemAccess = Pick<Item, 'createdBy' | 'assigneeIds'>;
type ProjectAccess = Pick<Project, 'ownerId' | 'visibility'>;

export function canDeleteItem(item: ItemAccess, project: ProjectAccess, userId: string): boolean {
  return userId === item.createdBy || userId === project.ownerId;
}

export function canSeeItem(item: ItemAccess, project: ProjectAccess, userId: string): boolean {
  return (
    project.visibility === 'transparent' ||
    canDeleteItem(item, project, userId) ||
    item.assigneeIds.includes(userId)
  );
}

export function listViewers(item: ItemAccess, project: ProjectAccess, members: Member[]): Member[] {
  return members.filter((member) => canSeeItem(item, project, member.userId));
}
