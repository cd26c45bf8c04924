import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { showSnackbar } from '.';

const UNDOABLE = { message: 'Deleted “Book the hall”', action: { label: 'Undo', onPress() {} } };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function renderSnackbar(snackbar, { isScreenReaderEnabled }) {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isScreenReaderEnabled);
  await renderScreen(() => null);
  await act(async () => showSnackbar(snackbar));
}

function advanceOneMinute() {
  return act(() => jest.advanceTimersByTimeAsync(60_000));
}

test('an action times out without a screen reader', async () => {
  await renderSnackbar(UNDOABLE, { isScreenReaderEnabled: false });

  await advanceOneMinute();

  expect(screen.queryByText('Undo')).toBeNull();
});

describe('with a screen reader', () => {
  test('an action does not time out', async () => {
    await renderSnackbar(UNDOABLE, { isScreenReaderEnabled: true });

    await advanceOneMinute();

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  test('an action can be dismissed', async () => {
    await renderSnackbar(UNDOABLE, { isScreenReaderEnabled: true });

    await pressControl('Dismiss message');

    expect(screen.queryByText('Undo')).toBeNull();
  });

  test('the announcement names the action', async () => {
    await renderSnackbar(UNDOABLE, { isScreenReaderEnabled: true });

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenLastCalledWith(
      'Deleted “Book the hall”. Undo button available.',
      { priority: 'high' },
    );
  });

  test('a message without an action times out', async () => {
    await renderSnackbar({ message: 'Link copied' }, { isScreenReaderEnabled: true });

    await advanceOneMinute();

    expect(screen.queryByText('Link copied')).toBeNull();
  });
});
