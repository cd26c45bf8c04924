import type { Item, UserSummary } from '../../api/schema.gen';
import { listViewers } from '../../utils/items/permissions';
import { useMembers } from '../members/useMembers';
import { useProject } from '../projects/useProject';
import { useCurrentUser } from '../session/useCurrentUser';

/** Returns the other members who can see `item`. */
export function useItemViewers(projectId: string, item: Item | undefined): UserSummary[] {
  const { project } = useProject(projectId);
  const { members } = useMembers(projectId);
  const currentUser = useCurrentUser();
  if (!item || !project) return [];

  return listViewers(item, project, members)
    .filter(({ userId }) => userId !== currentUser.id)
    .map(({ userId, displayName }) => ({ id: userId, displayName }));
}
