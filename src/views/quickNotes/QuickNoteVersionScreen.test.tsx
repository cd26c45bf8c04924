import { act, screen } from '@testing-library/react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { buildQuickNote } from '../../../test/fakeQuickNotes';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { QuickNoteVersionScreen } from './QuickNoteVersionScreen';

async function renderVersion() {
  const backend = createFakeBackend();
  backend.seed({ projects: [buildProject()] });
  backend.on('GET /quick-notes/{id}/versions/{version}', () => ({
    title: 'Handbook',
    contentHtml: '<p>Earlier</p>',
  }));
  const { navigation } = await renderScreen(QuickNoteVersionScreen, {
    backend,
    routes: { QuickNoteEditor: null },
    params: {
      projectId: DEFAULT_PROJECT_ID,
      noteId: 'note-1',
      version: 1,
      savedAt: '2027-03-10T09:00:00Z',
    },
  });
  await screen.findByLabelText('Note text');
  return { backend, navigation };
}

test('offline, Restore is disabled and says why', async () => {
  const { backend } = await renderVersion();

  act(() => backend.setOnline(false));

  expect(screen.getByRole('button', { name: 'Restore this version' })).toBeDisabled();
  expect(screen.getByText('Restoring needs a connection.')).toBeOnTheScreen();
});

test('a restore that ends after Back leaves the current screen in place', async () => {
  const { backend, navigation } = await renderVersion();
  let sendResponse;
  const response = new Promise((resolve) => (sendResponse = resolve));
  backend.on('POST /quick-notes/{id}/versions/{version}/restore', () => response);
  await pressControl('Restore this version');
  act(() => navigation.goBack());

  sendResponse(buildQuickNote({ id: 'note-1' }));

  await screen.findByText('Version restored');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});
