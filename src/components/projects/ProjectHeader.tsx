import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';

import type { Project } from '../../api/schema.gen';
import { PressedControlContext, useScreenReaderFocus } from '../../hooks/ui/useScreenReaderFocus';
import { describeAudience, visibilityOptions } from '../../utils/projects/visibility';
import { ReconnectBanner } from '../integrations/ReconnectBanner';
import { SyncBanner } from '../sync/SyncBanner';
import { Header, IconButton } from '../ui';

export function ProjectHeader({
  project,
  onOpenMenu,
}: {
  project: Project;
  onOpenMenu: () => void;
}) {
  const navigation = useNavigation();
  const { pressedControlRef } = useScreenReaderFocus(useDrawerStatus() === 'closed');

  return (
    <>
      <Header
        title={project.name}
        subtitle={describeAudience(project)}
        subtitleIcon={visibilityOptions[project.visibility].icon}
        actions={
          <>
            <IconButton
              icon="search-outline"
              label="Search"
              size={22}
              onPress={() => navigation.navigate('Search', { projectId: project.id })}
            />
            <PressedControlContext value={pressedControlRef}>
              <IconButton icon="menu-outline" label="Project menu" size={28} onPress={onOpenMenu} />
            </PressedControlContext>
          </>
        }
      />
      <SyncBanner />
      <ReconnectBanner projectId={project.id} />
    </>
  );
}
