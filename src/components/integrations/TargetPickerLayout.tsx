import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Integration, Project } from '../../api/schema.gen';
import type { QueryState } from '../../hooks/useQueryState';
import { createThemedStyles, spacing } from '../../theme';
import { Button, ErrorState, SkeletonRows, Text } from '../ui';

export interface TargetPickerProps {
  integration: Integration;
  project: Project;
}

interface TargetPickerLayoutProps extends PropsWithChildren {
  query: QueryState;
  actionLabel: string;
  isSaving: boolean;
  /** Omit while nothing is chosen. */
  onSave?: () => void;
}

/** The query's states around a list of targets, with the confirming button below it. */
export function TargetPickerLayout({
  query,
  actionLabel,
  isSaving,
  onSave,
  children,
}: TargetPickerLayoutProps) {
  const styles = useStyles();

  if (query.isLoading) return <SkeletonRows />;
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refresh} />;

  return (
    <>
      <View style={styles.list}>{children}</View>
      <View style={styles.footer}>
        <Button label={actionLabel} disabled={!onSave} loading={isSaving} onPress={onSave} />
      </View>
    </>
  );
}

/** Says what a choice shares, and with whom. */
export function TargetNotice({ children }: PropsWithChildren) {
  const styles = useStyles();

  return (
    <Text variant="secondary" color="textSecondary" style={styles.notice}>
      {children}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { flex: 1 },
  footer: { padding: spacing.gutter, borderTopWidth: 1, borderTopColor: colors.border },
  notice: { padding: spacing.gutter },
}));
