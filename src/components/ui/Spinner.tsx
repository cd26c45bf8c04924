import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

interface SpinnerProps extends Omit<ActivityIndicatorProps, 'color'> {
  color?: ColorName;
}

export function Spinner({ color = 'accent', ...props }: SpinnerProps) {
  const { colors } = useTheme();

  // ActivityIndicator does not map `aria-label` to the native view.
  return <ActivityIndicator accessibilityLabel="Loading" color={colors[color]} {...props} />;
}
