import Ionicons from '@expo/vector-icons/Ionicons';
import type { StyleProp, TextStyle } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  style?: StyleProp<TextStyle>;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 22, color = 'textSecondary', style }: IconProps) {
  const { colors } = useTheme();

  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
