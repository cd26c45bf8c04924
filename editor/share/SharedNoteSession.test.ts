import { extractPlainText } from '../../src/utils/quickNotes/noteHtml';
import { describeSaveState } from './describeSaveState';
import { ResponseError } from './sharedNoteApi';
import { EMPTY_DRAFT, SharedNoteSession } from './SharedNoteSession';

const initialHtml = '<p data-id="a">First</p><p data-id="b">Second</p>';

function createSession() {
  const server = { note: { title: 'Plan', contentHtml: initialHtml, version: 1, canEdit: true } };
  const storeNote = (change) => {
    server.note = { ...server.note, ...change, version: server.note.version + 1 };
  };
  const api = {
    getNote: async () => server.note,
    getStatus: async () => ({ version: server.note.version, canEdit: server.note.canEdit }),
    updateNote: jest.fn(async ({ version, ...content }) => {
      if (!server.note.canEdit) throw new ResponseError(403, 0);
      if (version !== server.note.version) throw new ResponseError(409, 0);
      storeNote(content);
      return server.note;
    }),
  };
  const session = new SharedNoteSession(api, server.note, EMPTY_DRAFT, () => {});
  const replaceText = (text, replacement) => {
    const base = session.getContent();
    const contentHtml = base.contentHtml.replace(text, replacement);
    session.addEdit({ base, content: { ...base, contentHtml } });
  };
  const getStoredText = () => extractPlainText(server.note.contentHtml);
  return { api, session, storeNote, replaceText, getStoredText };
}

it('merges and resends a save that meets a newer version', async () => {
  const { session, storeNote, replaceText, getStoredText } = createSession();
  replaceText('First', 'First, by the visitor');
  storeNote({ contentHtml: initialHtml.replace('Second', 'Second, by a member') });

  await session.synchronize();

  expect(getStoredText()).toBe('First, by the visitor\nSecond, by a member');
});

it('does not conflict with its own save after the response was lost', async () => {
  const { api, session, storeNote, replaceText, getStoredText } = createSession();
  api.updateNote.mockImplementationOnce(async (content) => {
    storeNote(content);
    throw new TypeError('Failed to fetch');
  });
  replaceText('First', 'First one');
  await expect(session.synchronize()).rejects.toThrow();
  replaceText('one', 'one two');

  await session.synchronize();
  await session.synchronize();

  expect(getStoredText()).toBe('First one two\nSecond');
});

it('keeps the draft when the edit permission is withdrawn', async () => {
  const { session, storeNote, replaceText } = createSession();
  replaceText('First', 'Draft');
  storeNote({ canEdit: false });

  await session.synchronize();

  expect(session.getContent().contentHtml).toContain('Draft');
  expect(describeSaveState(session, undefined).warning).toMatch(/no longer allows editing/);
});

it('does not resend at once after a 403 from a proxy', async () => {
  const { api, session, replaceText } = createSession();
  api.updateNote.mockRejectedValueOnce(new ResponseError(403, 0));
  replaceText('First', 'Draft');

  await expect(session.synchronize()).rejects.toThrow('403');

  expect(api.updateNote).toHaveBeenCalledTimes(1);
});

it.each([403, 413, 422])('sends only the corrected text after a %i response', async (status) => {
  const { api, session, replaceText, getStoredText } = createSession();
  api.updateNote.mockRejectedValueOnce(new ResponseError(status, 0));
  replaceText('First', 'Refused');
  await expect(session.synchronize()).rejects.toThrow();
  replaceText('Refused', 'Corrected');

  await session.synchronize();

  expect(getStoredText()).toBe('Corrected\nSecond');
});

it('keeps the visitor’s text beside the note’s when the link works again', async () => {
  const { api, session, replaceText, getStoredText } = createSession();
  api.updateNote.mockRejectedValueOnce(new ResponseError(404, 0));
  replaceText('Second', 'Draft');
  await expect(session.synchronize()).rejects.toThrow('404');

  await session.synchronize();
  await session.synchronize();

  expect(getStoredText()).toBe('First\nSecond\nDraft');
});

it('drops a draft without typed text when the link stops working', async () => {
  const { api, session, replaceText } = createSession();
  api.updateNote.mockRejectedValueOnce(new ResponseError(404, 0));
  replaceText('<p data-id="b">Second</p>', '');

  await expect(session.synchronize()).rejects.toThrow('404');

  expect(session.hasUnsavedEdits).toBe(false);
});

it('does not send text that was over the limit when the page was hidden', async () => {
  const { api, session, replaceText } = createSession();
  replaceText('First', 'é'.repeat(600_000));
  session.assignIdempotencyKey();
  replaceText(/é+/, 'Shortened');

  await session.synchronize();

  expect(api.updateNote.mock.calls[0][0].contentHtml).toContain('Shortened');
});

it('keeps a later edit when the response to a claimed edit arrives', async () => {
  const { session, replaceText, getStoredText } = createSession();
  replaceText('First', 'Claimed');
  const runningSave = session.synchronize();
  session.discardEdits();
  replaceText('Second', 'Later');
  session.assignIdempotencyKey();
  await runningSave;

  await session.synchronize();

  expect(getStoredText()).toBe('Claimed\nLater');
});

it('does not report a draft as refused before the server has answered', () => {
  const base = { title: 'Plan', contentHtml: initialHtml };
  const draft = { sentEdits: [], unsentEdits: [{ base, content: { ...base, title: 'Draft' } }] };
  const session = new SharedNoteSession(createSession().api, undefined, draft, () => {});

  expect(describeSaveState(session, undefined)).toEqual({ label: 'Saving…' });
});

it('holds back a draft that is over the limit', async () => {
  const { api, session, replaceText } = createSession();
  replaceText('First', 'é'.repeat(600_000));

  await session.synchronize();

  expect(api.updateNote).not.toHaveBeenCalled();
  expect(describeSaveState(session, undefined).warning).toMatch(/too long/);
});
