import { render, screen } from '@testing-library/react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { makeMutable } from 'react-native-reanimated';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { SheetPanel } from './SheetPanel';

const insets = { top: 47, bottom: 34, left: 0, right: 0 };

test.each([
  ['closed', 0, 0],
  ['open', 1, insets.bottom],
])('with the keyboard %s (progress %d), the panel moves down by %d', (_, progress, expected) => {
  jest.mocked(useReanimatedKeyboardAnimation).mockReturnValue({ progress: makeMutable(progress) });

  render(
    <SafeAreaInsetsContext value={insets}>
      <SheetPanel />
    </SafeAreaInsetsContext>,
  );

  expect(screen.getByTestId('sheet-panel')).toHaveStyle({ transform: [{ translateY: expected }] });
});
