import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../api/schema.gen';
import { useDeleteProject } from '../../hooks/projects/useProjectDeletion';
import { radii, spacing } from '../../theme';
import { describeAudience } from '../../utils/projects/visibility';
import { Cover } from '../projects/Cover';
import { Card, Text, TextButton } from '../ui';
import { TransferSheet } from './TransferSheet';

/** A project that blocks account deletion, with the two ways to resolve it. */
export function OwnedProjectCard({ project }: { project: Project }) {
  const [isChoosingOwner, setIsChoosingOwner] = useState(false);
  const { deleteProject, isDeleting } = useDeleteProject(project);
  const hasContributors = project.memberCount > 1;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Cover cover={project.cover} style={styles.cover} />
        <View style={styles.titles}>
          <Text weight="semiBold">{project.name}</Text>
          <Text variant="metadata" color="textSecondary">
            {hasContributors ? describeAudience(project) : 'Nobody else is here to take it over.'}
          </Text>
        </View>
      </View>
      <View style={styles.actions}>
        <TextButton
          label="Transfer"
          aria-label={`Transfer ${project.name}`}
          disabled={!hasContributors}
          onPress={() => setIsChoosingOwner(true)}
        />
        <TextButton
          label="Delete"
          aria-label={`Delete ${project.name}`}
          color="danger"
          loading={isDeleting}
          onPress={deleteProject}
        />
      </View>
      {isChoosingOwner && (
        <TransferSheet project={project} onClose={() => setIsChoosingOwner(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  cover: { width: 40, height: 40, borderRadius: radii.control },
  titles: { flex: 1 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.xl,
  },
});
