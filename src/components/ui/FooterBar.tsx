import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';

/** Keeps a screen's main button in view, under its scrolling content. It adds the bottom inset. */
export function FooterBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return <View style={[styles.bar, { paddingBottom: bottom + spacing.md }]}>{children}</View>;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.chrome,
  },
}));
