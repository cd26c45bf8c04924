import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useLayoutEffect } from 'react';

import type { Member } from '../../api/schema.gen';
import { getMembersOptions } from '../../offline/projectQueries';
import { useAvatarColorStore } from '../../stores/avatarColors';
import { assignAvatarColors } from '../../utils/projects/avatarColors';
import { useAccount } from '../useAccount';
import { useProjects } from './useProjects';

function listMemberIds(queries: UseQueryResult<Member[]>[]) {
  return queries.map(({ data }) => data?.map(({ userId }) => userId));
}

/** Keeps the avatar colors of each project's members distinct. It fetches no member list itself. */
export function useAvatarColorAssignment() {
  const account = useAccount();
  const { projects } = useProjects();
  const cachedMemberIds = useQueries({
    queries: projects.map(({ id }) => ({ ...getMembersOptions(account, id), enabled: false })),
    combine: listMemberIds,
  });

  useLayoutEffect(() => {
    // A project itself lists only its first five members.
    const userIdGroups = projects.map(
      ({ members }, index) => cachedMemberIds[index] ?? members.map(({ id }) => id),
    );
    // Oldest first, so that a new project changes no existing color.
    useAvatarColorStore.setState({ colorsByUserId: assignAvatarColors(userIdGroups.reverse()) });
  }, [projects, cachedMemberIds]);
}
