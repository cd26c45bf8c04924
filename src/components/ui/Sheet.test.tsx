import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { Button, Sheet, Text } from '.';

const sendAccessibilityEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

beforeEach(() => sendAccessibilityEvent.mockClear());

function getFocusedText() {
  return sendAccessibilityEvent.mock.lastCall?.[0].props.children;
}

async function openSheet(sheetProps = {}) {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderScreen(function SheetOwner() {
    const [isOpen, setIsOpen] = useState(false);
    return (
      <>
        <Button label="Open" onPress={() => setIsOpen(true)} />
        <Sheet visible={isOpen} onClose={() => setIsOpen(false)} {...sheetProps}>
          <Text>Content</Text>
        </Sheet>
      </>
    );
  });
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  const backListener = addListener.mock.lastCall[1];

  return { pressBackButton: () => act(async () => void backListener()) };
}

test('an open sheet hides the screen from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test.each([{ title: 'Assignees' }, { label: 'Assignees' }])(
  'a sheet with %j moves the screen reader to its heading',
  async (sheetProps) => {
    await openSheet(sheetProps);

    await waitFor(() => expect(getFocusedText()).toBe('Assignees'));
  },
);

test('a dialog moves the screen reader to its heading', async () => {
  const { pressBackButton } = await openSheet({ hasUnsavedChanges: true });

  await pressBackButton();

  await waitFor(() => expect(getFocusedText()).toBe('Discard your changes?'));
});

test('a dialog hides the sheet under it from screen readers', async () => {
  const { pressBackButton } = await openSheet({ hasUnsavedChanges: true });

  await pressBackButton();

  expect(screen.queryByText('Content')).toBeNull();
});

test('the screen reader returns to the sheet’s heading after a dialog that no control opened', async () => {
  const { pressBackButton } = await openSheet({ title: 'Assignees', hasUnsavedChanges: true });
  await pressBackButton();
  await waitFor(() => expect(getFocusedText()).toBe('Discard your changes?'));

  await pressControl('Keep editing');

  await waitFor(() => expect(getFocusedText()).toBe('Assignees'));
});

test('the back button closes the sheet', async () => {
  const { pressBackButton } = await openSheet();

  await pressBackButton();

  expect(screen.queryByText('Content')).toBeNull();
});

test('a sheet with unsaved changes stays open when the user keeps editing', async () => {
  const { pressBackButton } = await openSheet({ hasUnsavedChanges: true });

  await pressBackButton();
  await pressControl('Keep editing');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
