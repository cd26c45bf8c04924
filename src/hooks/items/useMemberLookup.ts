import { useMemo } from 'react';

import type { UserSummary } from '../../api/schema.gen';
import { useMembers } from '../members/useMembers';

/** Resolves user IDs against a project's current members. */
export function useMemberLookup(projectId: string) {
  const { members } = useMembers(projectId);

  return useMemo(() => {
    const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
    // A project always has an owner, so an empty list has not been fetched.
    const isLoaded = members.length > 0;
    const fallbackName = isLoaded ? 'Former member' : 'someone';
    const getName = (userId: string) => names.get(userId) ?? fallbackName;
    return {
      isLoaded,
      getName,
      /** Omits IDs that are no longer members. */
      getUsers: (userIds: readonly string[]): UserSummary[] =>
        userIds.filter((id) => names.has(id)).map((id) => ({ id, displayName: getName(id) })),
    };
  }, [members]);
}
