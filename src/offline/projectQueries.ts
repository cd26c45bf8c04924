import { queryOptions } from '@tanstack/react-query';

import type { ApiClient } from '../api/apiClient';
import { fetchAllPages } from '../api/fetchAllPages';
import type { Account } from './Account';
import { queryKeys } from './queryKeys';

/** The list also tells the feed which projects are new, which have changed and which are lost. */
export function getProjectsOptions({ api, feed }: Account) {
  return queryOptions({
    queryKey: queryKeys.projects,
    async queryFn() {
      const previousIds = feed.getProjectIds();
      const projects = await fetchAllPages((cursor) => api.get('/projects', { query: { cursor } }));
      const listedIds = new Set(projects.map(({ id }) => id));
      for (const id of previousIds) if (!listedIds.has(id)) feed.purgeProjectContent(id);
      for (const project of projects) feed.trackProject(project);
      return projects;
    },
  });
}

export function getMembersOptions({ api }: Account, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.projectResource(projectId, 'members'),
    queryFn: () =>
      fetchAllPages((cursor) =>
        api.get('/projects/{id}/members', { path: { id: projectId }, query: { cursor } }),
      ),
  });
}

export function fetchTags(api: ApiClient, projectId: string) {
  return fetchAllPages((cursor) =>
    api.get('/projects/{id}/tags', { path: { id: projectId }, query: { cursor } }),
  );
}

export function getTagsOptions({ api }: Account, projectId: string) {
  return queryOptions({
    queryKey: queryKeys.projectResource(projectId, 'tags'),
    queryFn: () => fetchTags(api, projectId),
  });
}
