import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProject, buildTag, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { buildQuickNote, serveQuickNotes } from '../../../test/fakeQuickNotes';
import { renderScreen } from '../../../test/renderScreen';
import { QuickNoteEditorScreen } from './QuickNoteEditorScreen';
import { QuickNotesScreen } from './QuickNotesScreen';

async function renderList() {
  const backend = createFakeBackend();
  const tag = buildTag({ name: 'venue' });
  backend.seed({ projects: [buildProject()], tags: [tag] });
  serveQuickNotes(backend, [
    buildQuickNote({ id: 'note-1', title: 'Handbook' }),
    buildQuickNote({ id: 'note-2', title: 'Site plan', tagIds: [tag.id] }),
  ]);
  await renderScreen(QuickNotesScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID },
    routes: { QuickNoteEditor: QuickNoteEditorScreen },
  });
  return { backend };
}

test('a tag chip shows only the notes with that tag', async () => {
  await renderList();
  await screen.findByText('Handbook');

  fireEvent.press(await screen.findByLabelText('venue'));

  expect(screen.getByText('Site plan')).toBeOnTheScreen();
  expect(screen.queryByText('Handbook')).toBeNull();
});

test('a listed note opens offline without having been opened before', async () => {
  const { backend } = await renderList();
  await waitFor(() => expect(backend.getRequests('GET /quick-notes/{id}')).toHaveLength(2));
  act(() => backend.setOnline(false));

  fireEvent.press(screen.getByText('Handbook'));

  expect(await screen.findByLabelText('Note text')).toHaveDisplayValue(/First/);
});
