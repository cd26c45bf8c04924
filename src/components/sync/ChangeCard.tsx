import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { useNow } from '../../hooks/dates/useNow';
import { createThemedStyles, radii, spacing, type ColorName } from '../../theme';
import { copyText } from '../../utils/copyText';
import { formatTimeAgo } from '../../utils/dates';
import { Card, Icon, Text, TextButton, type IconName } from '../ui';
import type { LabeledAction } from '../ui/SectionHeader';

/** More than six lines hold. A quick note's draft can exceed a mebibyte, which is slow to lay out. */
const PREVIEW_LENGTH = 1000;

interface ChangeCardProps extends PropsWithChildren {
  icon: { name: IconName; color: ColorName };
  summary: string;
  projectName?: string;
  changedAt: string;
  copyableText?: string;
  action?: LabeledAction;
  onDiscard: () => void;
}

/** One entry of Pending changes. `children` appear above its text. */
export function ChangeCard({
  icon,
  summary,
  projectName,
  changedAt,
  copyableText,
  action,
  onDiscard,
  children,
}: ChangeCardProps) {
  const styles = useStyles();
  const nowMs = useNow();

  return (
    <Card style={styles.card}>
      <Icon {...icon} />
      <View style={styles.content}>
        <Text weight="medium" numberOfLines={3}>
          {summary}
        </Text>
        <Text variant="metadata" color="textSecondary">
          {[projectName, formatTimeAgo(changedAt, nowMs)].filter(Boolean).join(' · ')}
        </Text>
        {children}
        {!!copyableText && (
          <View style={styles.typedText}>
            <Text variant="secondary" numberOfLines={6} selectable>
              {copyableText.slice(0, PREVIEW_LENGTH)}
            </Text>
          </View>
        )}
        <View style={styles.actions}>
          {action && <TextButton {...action} style={styles.firstAction} />}
          {!!copyableText && (
            <TextButton label="Copy text" onPress={() => copyText(copyableText)} />
          )}
          <TextButton label="Discard" color="danger" onPress={onDiscard} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    padding: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  content: { flex: 1, gap: spacing.xs },
  typedText: {
    marginTop: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  // A label narrower than its touch target would be centered, off the edge of the text above.
  firstAction: { justifyContent: 'flex-start' },
}));
