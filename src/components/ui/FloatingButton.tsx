import { useSnackbarStore } from '../../stores/snackbar';
import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  floatingShadow,
  radii,
  spacing,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  label: string;
  icon?: IconName;
  /** Shows `label` beside the icon. */
  extended?: boolean;
  onPress: () => void;
}

/** The main action of a tab screen. It moves up while a snackbar is shown. */
export function FloatingButton({
  label,
  icon = 'add',
  extended = false,
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const snackbarHeight = useSnackbarStore((state) => (state.snackbar ? state.height : 0));

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { marginBottom: snackbarHeight }]}
    >
      <Icon name={icon} size={extended ? 22 : 28} color="chrome" />
      {extended && (
        <Text
          weight="semiBold"
          color="chrome"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.gutter,
    bottom: spacing.gutter,
    height: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.sheet,
    backgroundColor: colors.accent,
    boxShadow: floatingShadow,
  },
  label: { marginRight: spacing.xs },
}));
