import { buildPage, DEFAULT_PROJECT_ID, DEFAULT_USER_ID } from './builders';
import { FakeProblem } from './FakeProblem';

export function buildQuickNote(overrides) {
  return {
    id: 'note-1',
    projectId: DEFAULT_PROJECT_ID,
    ownerId: DEFAULT_USER_ID,
    title: 'Handbook',
    contentHtml: '<p data-id="a">First</p><p data-id="b">Second</p>',
    excerpt: 'First Second',
    viewScope: 'project',
    editScope: 'owner',
    editorIds: [],
    tagIds: [],
    canEdit: true,
    version: 1,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

/** Answers the quick-note routes from the returned map, and refuses a stale version. */
export function serveQuickNotes(backend, initialNotes) {
  const notes = new Map(initialNotes.map((note) => [note.id, note]));

  function getNote(id) {
    if (!notes.has(id)) throw new FakeProblem(404, 'not_found');
    return notes.get(id);
  }

  backend.on('GET /projects/{id}/quick-notes', () =>
    buildPage([...notes.values()].map(({ contentHtml: _contentHtml, ...summary }) => summary)),
  );
  backend.on('GET /quick-notes/{id}', ({ path }) => getNote(path.id));
  backend.on('POST /projects/{id}/quick-notes', ({ body }) => {
    notes.set(body.id, buildQuickNote({ title: '', contentHtml: '', ...body }));
    return getNote(body.id);
  });
  backend.on('PATCH /quick-notes/{id}', ({ path, body }) => {
    const note = getNote(path.id);
    const isSave = body.version !== undefined;
    if (isSave && body.version !== note.version) throw new FakeProblem(409, 'version_conflict');
    notes.set(note.id, { ...note, ...body, version: note.version + Number(isSave) });
    return getNote(note.id);
  });
  return notes;
}

/** Tells the app, through the socket and the change feed, that the project's notes changed. */
export function announceNoteChange(backend) {
  backend.on('GET /projects/{id}/changes', (_, listChanges) => ({
    ...listChanges(),
    changedResources: ['quickNotes'],
  }));
  backend.sendLiveMessage({ type: 'projectChanged', projectId: DEFAULT_PROJECT_ID });
}
