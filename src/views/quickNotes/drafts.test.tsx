import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { announceNoteChange, buildQuickNote, serveQuickNotes } from '../../../test/fakeQuickNotes';
import { pressControl } from '../../../test/interactions';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { replaceNoteText } from '../../../test/noteEditor';
import { renderScreen } from '../../../test/renderScreen';
import { extractPlainText } from '../../utils/quickNotes/noteHtml';
import { PendingChangesScreen } from '../sync/PendingChangesScreen';
import { QuickNoteEditorScreen } from './QuickNoteEditorScreen';

const noteParams = { projectId: DEFAULT_PROJECT_ID, noteId: 'note-1' };
const routes = { QuickNoteEditor: QuickNoteEditorScreen, PendingChanges: PendingChangesScreen };
const padding = 'x'.repeat(1024 * 1024);

async function startApp(initialNotes = [buildQuickNote()], params = noteParams) {
  const backend = createFakeBackend().seed({ projects: [buildProject()] });
  const notes = serveQuickNotes(backend, initialNotes);
  const { navigation, services } = await renderScreen(QuickNoteEditorScreen, {
    backend,
    params,
    routes,
  });

  return {
    backend,
    navigation,
    notes,
    waitForStoredDraft: () =>
      waitFor(() =>
        expect([...services.keyValueStorage.entries.keys()]).toContainEqual(
          expect.stringContaining('draft/quickNote/'),
        ),
      ),
    /** Restarts from the storage as it is now, as a killed app would. */
    async restart(NextScreen, nextParams) {
      await act(async () => {});
      const keyValueStorage = createMemoryStorage([...services.keyValueStorage.entries]);
      screen.unmount();
      const nextBackend = createFakeBackend().seed({ projects: [buildProject()] });
      const nextNotes = serveQuickNotes(nextBackend, [...notes.values()]);
      await renderScreen(NextScreen, {
        backend: nextBackend,
        params: nextParams,
        routes,
        services: { keyValueStorage },
      });
      return { getStoredText: () => extractPlainText(nextNotes.get('note-1')?.contentHtml ?? '') };
    },
  };
}

test('keystrokes before the autosave are saved after a kill, merged with later changes', async () => {
  const app = await startApp();
  await replaceNoteText('First', 'First, mine');
  const contentHtml = buildQuickNote().contentHtml.replace('Second', 'Second, theirs');
  app.notes.set('note-1', buildQuickNote({ contentHtml, version: 2 }));

  const { getStoredText } = await app.restart(QuickNoteEditorScreen, noteParams);

  await waitFor(() => expect(getStoredText()).toBe('First, mine\nSecond, theirs'));
});

test('the draft of a note that was never saved can be continued after a kill', async () => {
  const app = await startApp([], { ...noteParams, isNew: true });
  await replaceNoteText('', `<p data-id="a">Hello${padding}</p>`);
  await app.waitForStoredDraft();
  const { getStoredText } = await app.restart(PendingChangesScreen);

  await pressControl('Continue');
  await replaceNoteText(/x{2,}/, '');

  await waitFor(() => expect(getStoredText()).toBe('Hello'));
});

test('a draft past the limit returns after a kill, and saves once it is shortened', async () => {
  const app = await startApp();
  await replaceNoteText('First', `Mine${padding}`);
  await app.waitForStoredDraft();
  const { getStoredText } = await app.restart(QuickNoteEditorScreen, noteParams);
  await screen.findByText(/too long to save/);

  await replaceNoteText(/x{2,}/, '');

  await waitFor(() => expect(getStoredText()).toBe('Mine\nSecond'));
});

test('a draft past the limit is offered when its note is deleted', async () => {
  const { backend, notes } = await startApp();
  await replaceNoteText('First', `Mine${padding}`);

  notes.delete('note-1');
  act(() => announceNoteChange(backend));

  await pressControl('Review');
  expect(await screen.findByText(/^Handbook\s+Mine/)).toBeOnTheScreen();
});

test('a discarded draft is not offered', async () => {
  const { navigation, waitForStoredDraft } = await startApp();
  await replaceNoteText('First', padding);
  await waitForStoredDraft();

  await pressControl('Back');
  await pressControl('Discard');

  await act(async () => navigation.navigate('PendingChanges'));
  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

test('a saved edit leaves no draft', async () => {
  const app = await startApp();
  await replaceNoteText('First', 'Mine');
  await screen.findByText('Saved just now');

  await app.restart(PendingChangesScreen);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});
