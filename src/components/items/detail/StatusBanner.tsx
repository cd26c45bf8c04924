import { StyleSheet, View } from 'react-native';

import type { Item } from '../../../api/schema.gen';
import { useDateContext } from '../../../hooks/dates/useDateContext';
import { useNow } from '../../../hooks/dates/useNow';
import { spacing, useTheme } from '../../../theme';
import { describeStatus } from '../../../utils/items/status';
import { Text } from '../../ui';

export function StatusBanner({ item }: { item: Item }) {
  const { colors } = useTheme();
  const { label, tone } = describeStatus(item, useDateContext(), useNow());

  return (
    <View style={[styles.banner, { backgroundColor: colors[tone] }]}>
      <Text variant="metadata" weight="semiBold" color="chrome" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.gutter, paddingVertical: 5 },
});
