import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes, spacing } from '../../theme';

/** The bar behind every header: a row that starts below the status bar. */
export function HeaderBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingTop: top, minHeight: top + sizes.header }]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.chrome,
  },
}));
