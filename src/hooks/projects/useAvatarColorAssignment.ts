import { useLayoutEffect } from 'react';

import { useAvatarColorStore } from '../../stores/avatarColors';
import { assignAvatarColors } from '../../utils/projects/avatarColors';
import { useProjects } from './useProjects';

/** Keeps the avatar colors of each project's first members distinct. */
export function useAvatarColorAssignment() {
  const { projects } = useProjects();

  useLayoutEffect(() => {
    const oldestFirst = [...projects].reverse();
    const userIdGroups = oldestFirst.map(({ members }) => members.map(({ id }) => id));
    useAvatarColorStore.setState({ colorsByUserId: assignAvatarColors(userIdGroups) });
  }, [projects]);
}
