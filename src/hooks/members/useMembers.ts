import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Member, User } from '../../api/schema.gen';
import { OWNER_PERMISSIONS } from '../../offline/mutations/projects';
import { getMembersOptions } from '../../offline/projectQueries';
import { useCurrentUser } from '../session/useCurrentUser';
import { useIsUnsynced } from '../sync/useIsUnsynced';
import { useAccount } from '../useAccount';
import { useQueryState } from '../useQueryState';

function toOwnerMember({ id, displayName, email, createdAt }: User): Member {
  return {
    userId: id,
    displayName,
    email,
    role: 'owner',
    joinedAt: createdAt,
    ...OWNER_PERMISSIONS,
  };
}

/** Returns the project's active members. A project created offline has its owner. */
export function useMembers(projectId: string) {
  const user = useCurrentUser();
  const isUnsynced = useIsUnsynced(projectId);
  const query = useQuery({ ...getMembersOptions(useAccount(), projectId), enabled: !isUnsynced });
  const members = useMemo(
    () => query.data ?? (isUnsynced ? [toOwnerMember(user)] : []),
    [query.data, isUnsynced, user],
  );
  return { ...useQueryState(query), members };
}
