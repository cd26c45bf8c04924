import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '../../theme';

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();

  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
