import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProject, buildTag, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { announceNoteChange, buildQuickNote, serveQuickNotes } from '../../../test/fakeQuickNotes';
import { pressControl } from '../../../test/interactions';
import { waitForRequest } from '../../../test/itemScreens';
import { replaceNoteText } from '../../../test/noteEditor';
import { renderScreen } from '../../../test/renderScreen';
import { extractPlainText } from '../../utils/quickNotes/noteHtml';
import { QuickNoteEditorScreen } from './QuickNoteEditorScreen';

jest.mock('expo-crypto', () => ({
  getRandomValues: jest.requireActual('node:crypto').randomFillSync,
}));

const venueTag = buildTag({ name: 'venue' });
const foodTag = buildTag({ name: 'food' });

async function renderEditor(initialNotes = [buildQuickNote()], params = {}) {
  const backend = createFakeBackend();
  backend.seed({ projects: [buildProject()], tags: [venueTag, foodTag] });
  const notes = serveQuickNotes(backend, initialNotes);
  const rendered = await renderScreen(QuickNoteEditorScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID, noteId: 'note-1', ...params },
  });
  const getStoredText = () => extractPlainText(notes.get('note-1')?.contentHtml ?? '');
  return { backend, notes, getStoredText, ...rendered };
}

test('an offline edit that meets a newer version is merged and resent', async () => {
  const { backend, notes, getStoredText } = await renderEditor();
  await screen.findByLabelText('Note text');
  act(() => backend.setOnline(false));
  await replaceNoteText('First', 'First, mine');
  await screen.findByText('Saved on this phone');
  const note = notes.get('note-1');
  const contentHtml = note.contentHtml.replace('Second', 'Second, theirs');
  notes.set('note-1', { ...note, contentHtml, version: 2 });

  act(() => backend.setOnline(true));

  await screen.findByText('Saved just now');
  expect(getStoredText()).toBe('First, mine\nSecond, theirs');
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue(/Second, theirs/);
});

test('typing just before leaving is saved', async () => {
  const { getStoredText } = await renderEditor();
  await replaceNoteText('First', 'Last words');

  await pressControl('Back');

  await waitFor(() => expect(getStoredText()).toBe('Last words\nSecond'));
});

test('a draft past the limit is kept, explained and guarded', async () => {
  const { backend } = await renderEditor();

  await replaceNoteText('First', 'x'.repeat(1024 * 1024));
  await screen.findByText(/too long to save/);
  await pressControl('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  const noteText = screen.getByLabelText('Note text', { includeHiddenElements: true });
  expect(noteText.props.value.length).toBeGreaterThan(1024 * 1024);
  expect(backend.getRequests('PATCH /quick-notes/{id}')).toEqual([]);
});

test('a draft past the limit is reported before the next autosave', async () => {
  await renderEditor();

  await replaceNoteText('First', 'x'.repeat(1024 * 1024));

  expect(screen.getByText(/too long to save/)).toBeOnTheScreen();
});

test('a tag added by someone else while the picker is open is not removed', async () => {
  const { backend, notes } = await renderEditor();
  await pressControl('More');
  await pressControl('Tags');
  await pressControl('venue', 'checkbox');
  notes.set('note-1', buildQuickNote({ tagIds: [foodTag.id] }));
  act(() => announceNoteChange(backend));
  await waitFor(() =>
    expect(screen.getAllByText('food', { includeHiddenElements: true })).toHaveLength(2),
  );

  await pressControl('Done');

  const { body } = await waitForRequest(backend, 'PATCH /quick-notes/{id}');
  expect(body).toEqual({ addTagIds: [venueTag.id], removeTagIds: [] });
});

test('a new note is created by its first edit, and not by opening it', async () => {
  const { notes, getStoredText } = await renderEditor([], { isNew: true });
  await screen.findByText('New note');
  expect(notes.size).toBe(0);

  await replaceNoteText('', '<p data-id="a">Hello</p>');

  await waitFor(() => expect(getStoredText()).toBe('Hello'));
});

test('sharing asks before it turns the link on', async () => {
  const { services } = await renderEditor();
  await pressControl('Share');

  await pressControl('Share link');

  expect(await screen.findByRole('button', { name: 'Turn on link' })).toBeOnTheScreen();
  expect(services.shareLink).not.toHaveBeenCalled();
});

test('a confirmed share sends a link with a 256-bit token', async () => {
  const { notes, services } = await renderEditor();
  await pressControl('Share');
  await pressControl('Share link');

  await pressControl('Turn on link');

  await waitFor(() => expect(notes.get('note-1').viewScope).toBe('link'));
  const { shareToken } = notes.get('note-1');
  expect(shareToken).toMatch(/^[0-9a-f]{64}$/);
  expect(services.shareLink).toHaveBeenCalledWith(`${services.apiUrl}/n/${shareToken}`, 'Handbook');
});

test('a viewer can change neither the text nor the sharing', async () => {
  await renderEditor([buildQuickNote({ ownerId: 'someone-else', canEdit: false })]);
  const noteText = await screen.findByLabelText('Note text');

  await pressControl('Share');

  expect(noteText).toHaveProp('editable', false);
  expect(await screen.findByRole('radio', { name: 'Everyone in the project' })).toBeDisabled();
  expect(screen.getByText(/can change who has access/)).toBeOnTheScreen();
});

test('a note is sent as an HTML file with a safe name and title', async () => {
  const { services } = await renderEditor([buildQuickNote({ title: '../<Plan>' })]);
  await pressControl('More');

  await pressControl('Send as a file');

  expect(services.shareHtmlFile).toHaveBeenCalledWith(
    '_.__Plan_.html',
    expect.stringContaining('<h1>../&lt;Plan&gt;</h1><p data-id="a">First</p>'),
  );
});

test('a note that is no longer shared says so', async () => {
  await renderEditor([]);

  expect(await screen.findByText('This note isn’t available')).toBeOnTheScreen();
});
