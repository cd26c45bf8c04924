import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, spacing, type ColorName } from '../../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface SectionHeaderProps {
  title: string;
  color?: ColorName;
  /** A count or a date at the trailing edge. */
  detail?: string | number;
  action?: LabeledAction;
}

export const SectionHeader = memo(function SectionHeader({
  title,
  color,
  detail,
  action,
}: SectionHeaderProps) {
  const styles = useStyles();

  return (
    <View style={styles.header}>
      <Text role="heading" variant="metadata" weight="semiBold" color={color} style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="metadata" color="textSecondary">
          {detail}
        </Text>
      )}
      {action && <TextButton {...action} />}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    minHeight: 36,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.sectionHeader,
  },
  title: { flexGrow: 1, flexBasis: '40%', paddingVertical: spacing.sm },
}));
