import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../theme';

interface ScreenProps extends PropsWithChildren {
  /** Keeps the content above the home indicator, for content that does not add that inset itself. */
  insetBottom?: boolean;
}

export function Screen({ insetBottom = false, children }: ScreenProps) {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      style={{
        flex: 1,
        backgroundColor: colors.background,
        paddingBottom: insetBottom ? bottom : 0,
      }}
    >
      {children}
    </View>
  );
}
