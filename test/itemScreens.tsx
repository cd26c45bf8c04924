import { screen, waitFor } from '@testing-library/react-native';

import { ItemDetailScreen } from '../src/views/items/ItemDetailScreen';
import {
  buildItem,
  buildMember,
  buildPage,
  buildProject,
  DEFAULT_PROJECT_ID,
  DEFAULT_USER_ID,
} from './builders';
import { createFakeBackend } from './fakeBackend';
import { renderScreen } from './renderScreen';

export const luis = buildMember({
  userId: 'luis',
  displayName: 'Luis Ortega',
  role: 'contributor',
});
export const marta = buildMember({
  userId: 'marta',
  displayName: 'Marta Kim',
  role: 'contributor',
});

export function buildComment(overrides = {}) {
  return {
    id: 'comment',
    kind: 'comment',
    authorId: DEFAULT_USER_ID,
    authorName: 'Ana Moreno',
    text: 'Call the caretaker',
    mentions: [],
    createdAt: '2027-01-01T10:00:00Z',
    editedAt: null,
    ...overrides,
  };
}

export function buildPickedFile(overrides = {}) {
  return {
    uri: 'file:///cache/picked',
    fileName: 'Plan café 会議.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 1_258_291,
    ...overrides,
  };
}

/** A project of Ana, Luis and Marta whose items have no comments, reminders or attachments. */
export function createItemBackend({ items = [], tags = [], project = {} } = {}) {
  const backend = createFakeBackend().seed({
    projects: [buildProject(project)],
    members: [buildMember(), luis, marta],
    items,
    tags,
  });
  for (const resource of ['comments', 'reminders', 'attachments']) {
    backend.on(`GET /items/{id}/${resource}`, () => buildPage());
  }
  backend.on('GET /projects/{id}/invitations', () => buildPage());
  backend.on('GET /filters', () => buildPage());
  return backend;
}

/** Opens the detail screen of a new item; `setUp` adds routes to the backend first. */
export async function renderItemDetail({ item: fields, project, tags, setUp } = {}) {
  const item = buildItem(fields);
  const backend = createItemBackend({ items: [item], project, tags });
  setUp?.(backend);
  const params = { projectId: DEFAULT_PROJECT_ID, itemId: item.id };
  const rendered = await renderScreen(ItemDetailScreen, {
    backend,
    params,
    routes: { PhotoViewer: null },
  });
  await screen.findByText(/^Visible (to everyone|only to you)/);
  return { ...rendered, backend, item };
}

/** Resolves with the last of `count` requests to `route`. */
export async function waitForRequest(backend, route, count = 1) {
  await waitFor(() => expect(backend.getRequests(route)).toHaveLength(count));
  return backend.getRequests(route).at(-1);
}
