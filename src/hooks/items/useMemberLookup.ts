import { useMemo } from 'react';

import type { UserSummary } from '../../api/schema.gen';
import { formatCount } from '../../utils/text';
import { useMembers } from '../members/useMembers';

/** Resolves user IDs against a project's current members. */
export function useMemberLookup(projectId: string) {
  const { members } = useMembers(projectId);

  return useMemo(() => {
    const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]));
    // A project always has an owner, so an empty list has not been fetched.
    const isLoaded = members.length > 0;
    const getName = (userId: string) => names.get(userId) ?? 'Former member';
    return {
      isLoaded,
      /** Until the members are loaded, one phrase such as "2 people" replaces the names. */
      listNames(userIds: readonly string[]): string[] {
        if (isLoaded || userIds.length === 0) return userIds.map(getName);
        return [userIds.length === 1 ? 'someone' : formatCount(userIds.length, 'person', 'people')];
      },
      /** Omits IDs that are no longer members. */
      getUsers: (userIds: readonly string[]): UserSummary[] =>
        userIds.filter((id) => names.has(id)).map((id) => ({ id, displayName: getName(id) })),
    };
  }, [members]);
}
