import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../theme';

/** Lays chips out in wrapping rows. */
export function ChipGroup({ style, ...props }: ViewProps) {
  return <View style={[styles.group, style]} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
