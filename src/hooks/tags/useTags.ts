import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { tagMutations } from '../../offline/mutations/tags';
import { getTagsOptions } from '../../offline/projectQueries';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { usePendingRows } from '../sync/usePendingRows';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

/** Returns the project's tags by name. */
export function useTags(projectId: string) {
  const isUnsynced = useIsUnsynced(projectId);
  const query = useQuery({ ...getTagsOptions(useAccount(), projectId), enabled: !isUnsynced });
  const rows = usePendingRows(tagMutations, query.data, { projectId });
  const tags = useMemo(() => [...rows].sort((a, b) => a.name.localeCompare(b.name)), [rows]);
  return { ...useQueryState(query), tags };
}
