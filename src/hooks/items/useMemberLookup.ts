import { useMemo } from 'react';

import type { UserSummary } from '../../api/schema.gen';
import { useMembers } from '../members/useMembers';

/** Resolves user IDs against a project's current members. */
export function useMemberLookup(projectId: string) {
  const { members } = useMembers(projectId);

  return useMemo(() => {
    const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
    const getName = (userId: string) => names.get(userId) ?? 'Former member';
    return {
      getName,
      /** Omits IDs that are no longer members. */
      getUsers: (userIds: readonly string[]): UserSummary[] =>
        userIds.filter((id) => names.has(id)).map((id) => ({ id, displayName: getName(id) })),
    };
  }, [members]);
}
