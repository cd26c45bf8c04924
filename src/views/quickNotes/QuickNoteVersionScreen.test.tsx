import { act, screen } from '@testing-library/react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { renderScreen } from '../../../test/renderScreen';
import { QuickNoteVersionScreen } from './QuickNoteVersionScreen';

test('offline, Restore is disabled and says why', async () => {
  const backend = createFakeBackend();
  backend.seed({ projects: [buildProject()] });
  backend.on('GET /quick-notes/{id}/versions/{version}', () => ({
    title: 'Handbook',
    contentHtml: '<p>Earlier</p>',
  }));
  await renderScreen(QuickNoteVersionScreen, {
    backend,
    params: {
      projectId: DEFAULT_PROJECT_ID,
      noteId: 'note-1',
      version: 1,
      savedAt: '2027-03-10T09:00:00Z',
    },
  });
  await screen.findByLabelText('Note text');

  act(() => backend.setOnline(false));

  expect(screen.getByRole('button', { name: 'Restore this version' })).toBeDisabled();
  expect(screen.getByText('Restoring needs a connection.')).toBeOnTheScreen();
});
