import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { TRANSITION_DURATION_MS } from '../theme';

/** Screens draw their own `Header`. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  return {
    headerShown: false,
    animation: useReducedMotion() ? 'none' : 'default',
    // iOS 26 would take a swipe to the right on a row or a month for the back gesture.
    fullScreenGestureEnabled: false,
  };
}

/** Editors are cards, not native modals: on iOS a modal would cover sheets and dialogs. */
export const editorScreenOptions: NativeStackNavigationOptions = {
  animation: 'fade',
  animationDuration: TRANSITION_DURATION_MS,
};
