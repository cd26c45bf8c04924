import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler } from 'react-native';

import { renderScreen } from '../../../test/renderScreen';
import { Button, Sheet, Text } from '.';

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

test('a sheet is announced to screen readers when it opens', async () => {
  await openSheet({ title: 'Assignees' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Assignees');
});

test('the back button closes the sheet', async () => {
  const { pressBackButton } = await openSheet();

  await pressBackButton();

  expect(screen.queryByText('Content')).toBeNull();
});

test('a sheet with unsaved changes stays open when the user keeps editing', async () => {
  const { pressBackButton } = await openSheet({ hasUnsavedChanges: true });

  await pressBackButton();
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Keep editing' })));

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
