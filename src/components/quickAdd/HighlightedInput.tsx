import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, sizes, typography } from '../../theme';
import { splitByRanges, type TextRange } from '../../utils/search/searchText';
import { Text, TextInput, type TextInputProps } from '../ui';

interface HighlightedInputProps extends TextInputProps {
  value: string;
  ranges: TextRange[];
}

/** A growing input over an invisible copy of its text, which sizes it and tints `ranges`. */
export function HighlightedInput({ ranges, ...props }: HighlightedInputProps) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <Text aria-hidden textBreakStrategy="simple" style={[styles.text, styles.copy]}>
        {splitByRanges(props.value || (props.placeholder ?? ''), ranges).map((segment, index) => (
          <Text key={index} style={[styles.text, styles.copy, segment.isMatch && styles.highlight]}>
            {segment.text}
          </Text>
        ))}
      </Text>
      <TextInput
        multiline
        scrollEnabled={false}
        textBreakStrategy="simple"
        style={[StyleSheet.absoluteFill, styles.text]}
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { minHeight: sizes.touchTarget },
  text: { fontSize: typography.title.fontSize, lineHeight: 28 },
  copy: { color: 'transparent' },
  // The tint alone marks a phrase, so it is stronger than `accentTint`.
  highlight: { backgroundColor: `${colors.accent}55`, borderRadius: radii.badge },
}));
