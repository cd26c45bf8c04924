import type { Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  fonts,
  MAX_FONT_SCALE,
  typography,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../../theme';

export interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...props
}: TextProps) {
  const { colors } = useTheme();

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      {...props}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
    />
  );
}
