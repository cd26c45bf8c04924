import { useQueries } from '@tanstack/react-query';

import type { Tag } from '../../api/schema.gen';
import { tagMutations } from '../../offline/mutations/tags';
import { getTagsOptions } from '../../offline/projectQueries';
import { useProjects } from '../projects/useProjects';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';

function combineTags(results: { data: Tag[] | undefined }[]): Tag[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** Returns the tags of `projectId`, or of every project for null. */
export function useFilterTags(projectId: string | null, { enabled = true } = {}): Tag[] {
  const account = useAccount();
  const { projects } = useProjects();
  const tags = useQueries({
    queries: projects
      .filter(({ id }) => enabled && (projectId === null || id === projectId))
      .map(({ id }) => getTagsOptions(account, id)),
    combine: combineTags,
  });

  return usePendingRows(tagMutations, tags, { projectId: projectId ?? undefined });
}
