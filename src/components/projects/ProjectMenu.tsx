import { useDrawerStatus } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Project } from '../../api/schema.gen';
import { useDeleteProject } from '../../hooks/projects/useProjectDeletion';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useScreenReaderFocus } from '../../hooks/ui/useScreenReaderFocus';
import type { RootNavigation } from '../../navigation/types';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { describeAudience } from '../../utils/projects/visibility';
import { RemovalSheet } from '../people/RemovalSheet';
import { IconButton, ListRow, Spinner, Text, Touchable } from '../ui';
import { Cover } from './Cover';

const COVER_HEIGHT = 88;

const destinations = [
  { route: 'Filters', title: 'Filters', icon: 'options-outline' },
  { route: 'Tags', title: 'Tags', icon: 'pricetags-outline' },
  { route: 'Integrations', title: 'Integrations', icon: 'extension-puzzle-outline' },
  { route: 'ImportExport', title: 'Import and export', icon: 'swap-vertical-outline' },
  { route: 'DeletedItems', title: 'Recently deleted', icon: 'arrow-undo-outline' },
] as const;

export function ProjectMenu({ project, onClose }: { project: Project; onClose: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<RootNavigation>();
  const user = useCurrentUser();
  const isOpen = useDrawerStatus() === 'open';
  const { headingRef } = useScreenReaderFocus(isOpen);
  const [isExpanded, setIsExpanded] = useState(false);
  const [isLeaving, setIsLeaving] = useState(false);
  const { deleteProject, isDeleting } = useDeleteProject(project, returnHome);
  const isOwner = project.role === 'owner';

  function returnHome() {
    // A response can arrive after Back, when another screen is on top.
    if (navigation.isFocused()) navigation.popTo('Home', { screen: 'Projects' });
  }

  function openScreen(route: 'ProjectForm' | (typeof destinations)[number]['route']) {
    onClose();
    navigation.navigate(route, { projectId: project.id });
  }

  return (
    <View aria-hidden={!isOpen} onAccessibilityEscape={onClose} style={styles.menu}>
      <Cover cover={project.cover} style={{ height: insets.top + COVER_HEIGHT }} />
      <IconButton
        icon="close"
        label="Close menu"
        onPress={onClose}
        style={[styles.close, { top: insets.top + spacing.xs }]}
      />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={styles.summary}>
          <Text ref={headingRef} role="heading" variant="title">
            {project.name}
          </Text>
          <Text variant="metadata" color="textSecondary">
            {describeAudience(project)}
          </Text>
          {!!project.description && (
            <Touchable
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.description}
            >
              <Text
                variant="secondary"
                color="textSecondary"
                numberOfLines={isExpanded ? undefined : 3}
              >
                {project.description}
              </Text>
            </Touchable>
          )}
        </View>
        <ListRow
          icon="create-outline"
          title="Edit project"
          subtitle={
            isOwner ? undefined : `Only ${project.owner.displayName}, the owner, can edit it.`
          }
          disabled={!isOwner}
          onPress={() => openScreen('ProjectForm')}
        />
        {destinations.map(({ route, title, icon }) => (
          <ListRow key={route} icon={icon} title={title} onPress={() => openScreen(route)} />
        ))}
        <ListRow
          icon={isOwner ? 'trash-outline' : 'exit-outline'}
          title={isOwner ? 'Delete project' : 'Leave project'}
          color="danger"
          divider={false}
          disabled={isDeleting}
          trailing={isDeleting ? <Spinner /> : null}
          onPress={isOwner ? deleteProject : () => setIsLeaving(true)}
        />
      </ScrollView>
      {isLeaving && (
        <RemovalSheet
          project={project}
          person={user}
          onRemoved={returnHome}
          onClose={() => setIsLeaving(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  menu: { flex: 1 },
  close: { position: 'absolute', right: spacing.sm, backgroundColor: colors.chrome },
  summary: { padding: spacing.gutter, gap: 2, backgroundColor: colors.surface },
  description: { minHeight: sizes.touchTarget, justifyContent: 'center' },
}));
