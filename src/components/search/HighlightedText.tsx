import { Text as NativeText } from 'react-native';

import { createThemedStyles, fonts } from '../../theme';
import { findTermRanges, splitByRanges } from '../../utils/search/searchText';
import { Text, type TextProps } from '../ui';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  terms: string[];
}

export function HighlightedText({ text, terms, ...props }: HighlightedTextProps) {
  const styles = useStyles();

  return (
    <Text {...props}>
      {splitByRanges(text, findTermRanges(text, terms)).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  match: { color: colors.text, backgroundColor: colors.accentTint, fontFamily: fonts.semiBold },
}));
