import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ChecklistEntry } from '../../../api/schema.gen';
import { sizes, spacing, useTheme } from '../../../theme';
import { Icon, Text, Touchable } from '../../ui';

interface ChecklistRowProps {
  entry: ChecklistEntry;
  onCheck: (done: boolean) => void;
  onEdit: () => void;
  /** Receives the vertical distance of a finished drag, in points. */
  onDrop: (distance: number) => void;
  onHeightChange: (height: number) => void;
}

export function ChecklistRow({
  entry,
  onCheck,
  onEdit,
  onDrop,
  onHeightChange,
}: ChecklistRowProps) {
  const { colors } = useTheme();
  const dragDistance = useSharedValue(0);

  // A short distance lets the handle win against the surrounding scroll view.
  const drag = Gesture.Pan()
    .minDistance(2)
    .onChange(({ translationY }) => dragDistance.set(translationY))
    .onEnd(({ translationY }) => scheduleOnRN(onDrop, translationY))
    .onFinalize(() => dragDistance.set(0));

  const dragStyle = useAnimatedStyle(() => {
    const isDragging = dragDistance.get() !== 0;
    return {
      zIndex: isDragging ? 1 : 0,
      backgroundColor: isDragging ? colors.surface : colors.background,
      transform: [{ translateY: dragDistance.get() }],
    };
  });

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, dragStyle]}
    >
      <Touchable
        role="checkbox"
        aria-label={entry.text}
        aria-checked={entry.done}
        onPress={() => onCheck(!entry.done)}
        style={styles.control}
      >
        <Icon
          name={entry.done ? 'checkbox' : 'square-outline'}
          color={entry.done ? 'success' : 'textSecondary'}
        />
      </Touchable>
      <Touchable aria-label={`Edit ${entry.text}`} onPress={onEdit} style={styles.text}>
        <Text color={entry.done ? 'textSecondary' : 'text'} style={entry.done && styles.done}>
          {entry.text}
        </Text>
      </Touchable>
      {/* Screen readers reorder in the entry's sheet instead. */}
      <GestureDetector gesture={drag}>
        <View aria-hidden collapsable={false} testID="drag-handle" style={styles.control}>
          <Icon name="reorder-two-outline" />
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: 5 },
  control: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1, justifyContent: 'center', paddingVertical: spacing.sm },
  done: { textDecorationLine: 'line-through' },
});
