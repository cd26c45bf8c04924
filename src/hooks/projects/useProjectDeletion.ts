import { useMutation, useQuery } from '@tanstack/react-query';

import { fetchAllPages } from '../../api/fetchAllPages';
import type { Project } from '../../api/schema.gen';
import { queryKeys } from '../../offline/queryKeys';
import { removeRow, upsertRow } from '../../offline/queryRows';
import { confirmAction } from '../../stores/confirmation';
import { showSnackbar } from '../../stores/snackbar';
import { showErrorSnackbar } from '../ui/showErrorSnackbar';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

const deletedProjectsKey = ['deletedProjects'];

export function useDeletedProjects() {
  const { api } = useAccount();
  const query = useQuery({
    queryKey: deletedProjectsKey,
    queryFn: () => fetchAllPages((cursor) => api.get('/deleted-projects', { query: { cursor } })),
    refetchOnMount: 'always',
  });

  return { ...useQueryState(query), deletedProjects: query.data ?? [] };
}

export function useRestoreProject(projectId: string) {
  const { api, queryClient, feed } = useAccount();

  return useMutation({
    mutationFn: () => api.post('/projects/{id}/restore', { path: { id: projectId } }),
    onSuccess: (project) => {
      feed.trackProject(project);
      upsertRow(queryClient, queryKeys.projects, project);
      removeRow(queryClient, deletedProjectsKey, projectId);
      void queryClient.invalidateQueries({ queryKey: queryKeys.itemSummary(null) });
      showSnackbar({ message: `Restored “${project.name}”.` });
    },
    onError: showErrorSnackbar,
  });
}

/** `deleteProject` asks first, and offers Undo afterwards. */
export function useDeleteProject(project: Project, onDeleted?: () => void) {
  const { api, feed } = useAccount();
  const restoration = useRestoreProject(project.id);
  const deletion = useMutation({
    mutationFn: () => api.delete('/projects/{id}', { path: { id: project.id } }),
    onSuccess: () => {
      onDeleted?.();
      feed.purgeProject(project.id);
      showSnackbar({
        message: `Deleted “${project.name}”.`,
        action: { label: 'Undo', onPress: () => restoration.mutate() },
      });
    },
    onError: showErrorSnackbar,
  });

  async function deleteProject() {
    const isConfirmed = await confirmAction({
      title: `Delete “${project.name}”?`,
      message:
        'It disappears for everyone, with its Taks, files and shared links. You can restore it from Settings for 30 days.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return { deleteProject, isDeleting: deletion.isPending };
}
