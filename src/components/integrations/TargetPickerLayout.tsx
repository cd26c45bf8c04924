import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Integration, Project } from '../../api/schema.gen';
import type { QueryState } from '../../hooks/useQueryState';
import { spacing } from '../../theme';
import { Button, ErrorState, FooterBar, SkeletonRows, Text } from '../ui';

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
  if (query.isLoading) return <SkeletonRows />;
  if (query.error)
    return <ErrorState message={getErrorMessage(query.error)} onRetry={query.refreshData} />;

  return (
    <>
      <View style={styles.list}>{children}</View>
      <FooterBar>
        <Button label={actionLabel} disabled={!onSave} loading={isSaving} onPress={onSave} />
      </FooterBar>
    </>
  );
}

/** Says what a choice shares, and with whom. */
export function TargetNotice({ children }: PropsWithChildren) {
  return (
    <Text variant="secondary" color="textSecondary" style={styles.notice}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  notice: { padding: spacing.gutter },
});
