import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '../../api/schema.gen';
import type { Local } from '../../offline/types';
import { spacing } from '../../theme';
import { syncLabels } from '../../utils/syncLabels';
import {
  AvatarStack,
  Badge,
  Card,
  Icon,
  ProgressBar,
  Skeleton,
  SkeletonBlock,
  Text,
  Touchable,
} from '../ui';
import { Cover } from './Cover';

const COVER_HEIGHT = 72;
const roleLabels = { owner: 'Owner', contributor: 'Contributor' };

interface ProjectCardProps {
  project: Local<Project>;
  onPress: (projectId: string) => void;
}

export const ProjectCard = memo(function ProjectCard({ project, onPress }: ProjectCardProps) {
  const { openItemCount, overdueItemCount, doneItemCount, syncState } = project;
  const roleLabel = roleLabels[project.role];
  const openLabel = project.totalItemCount === 0 ? '0 items' : `${openItemCount} open`;
  const overdueLabel = overdueItemCount > 0 && `${overdueItemCount} overdue`;
  const syncLabel = syncState && syncLabels[syncState];

  return (
    <Touchable
      aria-label={[project.name, roleLabel, openLabel, overdueLabel, syncLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => onPress(project.id)}
    >
      <Card style={styles.card}>
        <Cover cover={project.cover} style={styles.cover} />
        <View style={styles.body}>
          <View style={styles.titleRow}>
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {project.name}
            </Text>
            <Badge label={roleLabel} />
          </View>
          {!!project.description && (
            <Text variant="secondary" color="textSecondary" numberOfLines={2}>
              {project.description}
            </Text>
          )}
          <View style={styles.summary}>
            <View style={styles.counts}>
              <Text variant="metadata">{openLabel}</Text>
              {overdueLabel && (
                <Text variant="metadata" color="danger">
                  {overdueLabel}
                </Text>
              )}
              {syncLabel && (
                <Text
                  variant="metadata"
                  color={syncState === 'failed' ? 'danger' : 'textSecondary'}
                >
                  <Icon name="cloud-upload-outline" size={13} /> {syncLabel}
                </Text>
              )}
            </View>
            <AvatarStack
              users={project.members}
              totalCount={project.memberCount}
              maxCount={4}
              ringColor="surface"
            />
          </View>
          <ProgressBar
            label="Taks done"
            progress={doneItemCount / Math.max(1, doneItemCount + openItemCount)}
          />
        </View>
      </Card>
    </Touchable>
  );
});

export function ProjectCardsSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {[0, 1, 2].map((index) => (
        <Card key={index} style={styles.card}>
          <SkeletonBlock height={COVER_HEIGHT} radius={0} />
          <View style={styles.skeleton}>
            <SkeletonBlock width="45%" height={18} />
            <SkeletonBlock width="75%" />
            <SkeletonBlock width="30%" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  cover: { height: COVER_HEIGHT },
  body: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.lg,
    gap: 2,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.md,
  },
  title: { flexGrow: 1, flexBasis: '60%' },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  counts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  skeleton: { padding: spacing.gutter, gap: spacing.md, overflow: 'hidden' },
});
