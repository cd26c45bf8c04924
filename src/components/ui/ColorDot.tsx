import { View } from 'react-native';

/** The small rounded square that identifies a tag or a project. */
export function ColorDot({ color, size = 8 }: { color: string; size?: number }) {
  return (
    <View style={{ width: size, height: size, borderRadius: size / 4, backgroundColor: color }} />
  );
}
