import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useTheme, type ColorName } from '../../theme';
import { Icon, type IconName } from './Icon';
import { LogoMarks } from './Logo';

const emblems = {
  list: null,
  done: { icon: 'checkmark-done', color: 'success' },
  today: { icon: 'sunny', color: 'warning' },
  calendar: { icon: 'calendar', color: 'event' },
  notes: { icon: 'document-text', color: 'note' },
  inbox: { icon: 'notifications', color: 'warning' },
  search: { icon: 'search', color: 'accent' },
  filter: { icon: 'options', color: 'accent' },
  people: { icon: 'people', color: 'event' },
  tags: { icon: 'pricetags', color: 'accent' },
  trash: { icon: 'trash', color: 'textSecondary' },
  locked: { icon: 'lock-closed', color: 'warning' },
  offline: { icon: 'cloud-offline', color: 'warning' },
  error: { icon: 'alert-circle', color: 'danger' },
} satisfies Record<string, { icon: IconName; color: ColorName } | null>;

export type DrawingName = keyof typeof emblems;

/** Below this window height the drawing shrinks, so that its action clears a floating button. */
const SHORT_WINDOW_HEIGHT = 700;

/** A stack of cards, with the logo's marks or an emblem on the front one. */
export function Drawing({ name }: { name: DrawingName }) {
  const { colors, isDark } = useTheme();
  const emblem = emblems[name];
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View aria-hidden style={isWindowShort && styles.compact}>
      <Svg width={170} height={134}>
        <Rect
          x={24}
          width={122}
          height={40}
          rx={10}
          fill={isDark ? colors.chrome : colors.border}
        />
        <Rect y={18} width={170} height={116} rx={10} fill={colors.surface} />
        {emblem && <Circle cx={50} cy={76} r={32} fill={colors[emblem.color]} opacity={0.16} />}
        {!emblem && (
          <G transform="translate(18 44) scale(0.9)">
            <LogoMarks />
          </G>
        )}
        <Path
          d={emblem ? 'M100 58h48M100 76h30M100 94h40' : 'M54 55h92M54 76h64M54 98h78'}
          stroke={colors.border}
          strokeWidth={9}
          strokeLinecap="round"
        />
      </Svg>
      {emblem && (
        <View style={styles.emblem}>
          <Icon name={emblem.icon} size={34} color={emblem.color} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  compact: { transform: [{ scale: 0.7 }], marginVertical: -24 },
  emblem: {
    position: 'absolute',
    left: 18,
    top: 44,
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
