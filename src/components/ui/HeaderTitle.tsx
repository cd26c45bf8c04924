import { COMPACT_FONT_SCALE } from '../../theme';
import { Text } from './Text';

export function HeaderTitle({ title }: { title: string }) {
  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={1}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {title}
    </Text>
  );
}
