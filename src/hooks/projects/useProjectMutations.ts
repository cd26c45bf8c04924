import { useMemo } from 'react';

import type { CreateProjectRequest, UpdateProjectRequest } from '../../api/schema.gen';
import { projectMutations } from '../../offline/mutations/projects';
import { useAccount } from '../useAccount';

export function useProjectMutations() {
  const account = useAccount();
  return useMemo(
    () => ({
      async createProject(body: Omit<CreateProjectRequest, 'id'>): Promise<string> {
        const id = account.createId();
        const owner = { id: account.userId, displayName: account.user.displayName };
        await account.queue.enqueue(projectMutations.create, { id, projectId: id, owner, body });
        return id;
      },
      updateProject: (projectId: string, patch: UpdateProjectRequest) =>
        account.queue.enqueue(projectMutations.update, { id: projectId, projectId, patch }),
    }),
    [account],
  );
}
