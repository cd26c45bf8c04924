import { View } from 'react-native';

import { useMatchCount } from '../../hooks/filters/useMatchCount';
import type { ItemFilter } from '../../offline/items/itemFilter';
import { createThemedStyles, spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { Text } from '../ui';

interface MatchCountBannerProps {
  projectId: string | null;
  criteria: ItemFilter;
}

export function MatchCountBanner({ projectId, criteria }: MatchCountBannerProps) {
  const styles = useStyles();
  const { count, isFromCache } = useMatchCount(projectId, criteria);
  const countLabel =
    count === undefined ? 'Counting…' : formatCount(count, 'Tak matches', 'Taks match');

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Text variant="metadata" weight="semiBold" color="chrome" align="center">
        {isFromCache ? `${countLabel} on this phone` : countLabel}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  banner: { paddingVertical: 6, paddingHorizontal: spacing.gutter, backgroundColor: colors.accent },
}));
