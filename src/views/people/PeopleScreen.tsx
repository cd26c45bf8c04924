import { useState } from 'react';

import { InviteSheet } from '../../components/people/InviteSheet';
import { MemberSheet } from '../../components/people/MemberSheet';
import { PeopleList } from '../../components/people/PeopleList';
import { WeekStrip } from '../../components/people/WeekStrip';
import { FloatingButton, Screen } from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useMembers } from '../../hooks/members/useMembers';
import { useProject } from '../../hooks/projects/useProject';
import { useProjectId } from '../../hooks/projects/useProjectId';
import { addDaysToKey, getWeekStart } from '../../utils/dates';

export function PeopleScreen() {
  const projectId = useProjectId();
  const { project } = useProject(projectId);
  const { members } = useMembers(projectId);
  const dateContext = useDateContext();
  const [weekOffset, setWeekOffset] = useState(0);
  const [isInviting, setIsInviting] = useState(false);
  const [managedUserId, setManagedUserId] = useState<string | null>(null);

  // The project's navigator shows the loading and unavailable states.
  if (!project) return null;

  const weekStart = addDaysToKey(
    getWeekStart(dateContext.today, dateContext.firstWeekday),
    weekOffset * 7,
  );
  const managedMember = members.find(({ userId }) => userId === managedUserId);

  return (
    <Screen>
      <WeekStrip
        weekStart={weekStart}
        dateContext={dateContext}
        weekOffset={weekOffset}
        onChange={setWeekOffset}
      />
      <PeopleList
        project={project}
        weekStart={weekStart}
        dateContext={dateContext}
        onManage={setManagedUserId}
      />
      {project.role === 'owner' && (
        <FloatingButton
          extended
          label="Invite"
          icon="person-add-outline"
          onPress={() => setIsInviting(true)}
        />
      )}
      {isInviting && <InviteSheet project={project} onClose={() => setIsInviting(false)} />}
      {managedMember && (
        <MemberSheet
          project={project}
          member={managedMember}
          onClose={() => setManagedUserId(null)}
        />
      )}
    </Screen>
  );
}
