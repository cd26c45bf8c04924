import type { Ref } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { spacing } from '../../theme';

/** One scrolling line of chips. The gesture-handler view also scrolls inside a sheet on Android. */
export function ChipStrip({ style, ...props }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={[styles.strip, style]}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
