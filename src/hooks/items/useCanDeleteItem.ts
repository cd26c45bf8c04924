import type { Item } from '../../api/schema.gen';
import { canDeleteItem } from '../../utils/items/permissions';
import { useProject } from '../projects/useProject';
import { useCurrentUser } from '../session/useCurrentUser';

export function useCanDeleteItem(item: Item): boolean {
  const { project } = useProject(item.projectId);
  const currentUser = useCurrentUser();
  return project !== undefined && canDeleteItem(item, project, currentUser.id);
}
