import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Button } from './Button';
import { Drawing, type DrawingName } from './Drawing';
import type { LabeledAction } from './SectionHeader';
import { Text } from './Text';

export interface EmptyStateProps extends PropsWithChildren {
  drawing?: DrawingName;
  title: string;
  message?: string;
  action?: LabeledAction;
  /** Set inside a list or scroll view. Otherwise the state fills the screen and scrolls itself. */
  inline?: boolean;
}

export function EmptyState({
  drawing = 'list',
  title,
  message,
  action,
  inline = false,
  children,
}: EmptyStateProps) {
  const content = (
    <View style={styles.content}>
      <Drawing name={drawing} />
      <Text role="heading" variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      {!!message && (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );

  if (inline) return content;

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.scroll}>
      {content}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  title: { marginTop: spacing.xl },
  message: { maxWidth: 320 },
  action: { alignSelf: 'stretch', marginTop: spacing.lg },
});
