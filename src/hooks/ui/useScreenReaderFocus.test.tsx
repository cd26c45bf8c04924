import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ActionMenu, Button, confirmAction, Sheet } from '../../components/ui';
import { ProjectNavigator } from '../../navigation/ProjectNavigator';

const sendAccessibilityEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);
const confirmDeletion = () => confirmAction({ title: 'Delete it?', confirmLabel: 'Yes' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Returns the labels of the views that take the focus while the transitions end. */
async function listFocusedLabels() {
  sendAccessibilityEvent.mockClear();
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return sendAccessibilityEvent.mock.calls.map(([view]) => view.props.accessibilityLabel);
}

/** Presses each control in turn, and returns the labels that take the focus after the last one. */
async function listFocusedLabelsAfter(...controlNames) {
  for (const name of controlNames) await pressControl(name);
  return listFocusedLabels();
}

function ScreenWithOverlays() {
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState(null);
  const [isArchived, setIsArchived] = useState(false);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <Button
        label="Details"
        onPress={() => setOpenSheet('details')}
        onAccessibilityAction={() => setOpenSheet('details')}
      />
      {!isArchived && <Button label="More" onPress={() => setOpenSheet('menu')} />}
      <Button label="Delete all" onPress={confirmDeletion} />
      <Sheet visible={openSheet === 'details'} title="Details" onClose={closeSheet}>
        <Button label="Delete tag" onPress={confirmDeletion} />
      </Sheet>
      <ActionMenu
        visible={openSheet === 'menu'}
        onClose={closeSheet}
        actions={[
          { label: 'Delete', onPress: confirmDeletion },
          { label: 'Archive', onPress: () => setIsArchived(true) },
          { label: 'History', onPress: () => navigation.navigate('History') },
        ]}
      />
    </>
  );
}

describe('sheets and dialogs', () => {
  beforeEach(() => renderScreen(ScreenWithOverlays, { routes: { History: null } }));

  test('closing a sheet focuses the control that opened it', async () => {
    expect(await listFocusedLabelsAfter('Details', 'Close')).toEqual(['Details']);
  });

  test('closing a sheet focuses the control whose accessibility action opened it', async () => {
    fireEvent(screen.getByRole('button', { name: 'Details' }), 'accessibilityAction');

    expect(await listFocusedLabelsAfter('Close')).toEqual(['Details']);
  });

  test('closing a dialog focuses the control that opened it', async () => {
    expect(await listFocusedLabelsAfter('Delete all', 'Cancel')).toEqual(['Delete all']);
  });

  test('closing a dialog above a sheet focuses its control in the sheet', async () => {
    expect(await listFocusedLabelsAfter('Details', 'Delete tag', 'Cancel')).toEqual(['Delete tag']);
  });

  test('closing a dialog that replaced a menu focuses the control of the menu', async () => {
    expect(await listFocusedLabelsAfter('More', 'Delete', 'Cancel')).toEqual(['More']);
  });

  test('a control that has unmounted is not focused', async () => {
    expect(await listFocusedLabelsAfter('More', 'Archive')).toEqual([]);
  });

  test('a control that another screen covers is not focused', async () => {
    expect(await listFocusedLabelsAfter('More', 'History')).toEqual([]);
  });
});

test('closing the project menu focuses its button', async () => {
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  await renderScreen(ProjectNavigator, { backend, params: { projectId: DEFAULT_PROJECT_ID } });
  await pressControl('Project menu');

  // The drawer reveals its content through animated props, which Jest does not apply.
  fireEvent.press(screen.getByLabelText('Close menu', { includeHiddenElements: true }));

  expect(await listFocusedLabels()).toEqual(['Project menu']);
});
