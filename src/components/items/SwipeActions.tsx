import { useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { COMPACT_FONT_SCALE, spacing, useTheme, type ColorName } from '../../theme';
import { Icon, Text, type IconName } from '../ui';

const ACTION_WIDTH = 112;

export interface SwipeAction {
  label: string;
  icon: IconName;
  color: ColorName;
  onSwipe: () => void;
}

function ActionPanel({ label, icon, color }: SwipeAction) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.panel, { backgroundColor: colors[color] }]}>
      <Icon name={icon} color="chrome" />
      <Text variant="badge" color="chrome" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

interface SwipeActionsProps extends PropsWithChildren {
  /** Revealed by a swipe to the right. */
  leading: SwipeAction;
  trailing: SwipeAction;
}

/** Runs an action when a swipe is released. The row never stays open, so lists can recycle it. */
export function SwipeActions({ leading, trailing, children }: SwipeActionsProps) {
  const swipeableRef = useRef<SwipeableMethods>(null);

  function runAction(direction: SwipeDirection) {
    swipeableRef.current?.close();
    (direction === SwipeDirection.RIGHT ? leading : trailing).onSwipe();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootLeft={false}
      overshootRight={false}
      dragOffsetFromLeftEdge={spacing.xl}
      dragOffsetFromRightEdge={spacing.xl}
      renderLeftActions={() => <ActionPanel {...leading} />}
      renderRightActions={() => <ActionPanel {...trailing} />}
      onSwipeableWillOpen={runAction}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  panel: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
});
