import { applyItemPatch, createLocalItem } from '../src/offline/items/applyItemPatch';
import { selectItems } from '../src/offline/items/itemFilter';
import { buildMember, buildPage, buildProject } from './builders';
import { FakeProblem } from './FakeProblem';

/**
 * Registers the routes of projects, members, tags, items and the feed, on data in memory. It reuses
 * the app's own rules, so only the end-to-end tests show that those agree with the server.
 */
export function createFakeProjectData(backend) {
  const projects = new Map();
  const tags = new Map();
  const items = new Map();
  let members;
  let version = 1;

  const getContext = () => ({ userId: backend.user.id, queuedAt: new Date().toISOString() });
  const addProjectVersion = (project) => ({ ...project, version, changeCursor: String(version) });
  const listRows = (rows, projectId) =>
    [...rows.values()].filter((row) => row.projectId === projectId);

  function getRow(rows, id) {
    if (!rows.has(id) || rows.get(id).deletedAt) throw new FakeProblem(404, 'not_found');
    return rows.get(id);
  }

  const saveRow = (rows, row) => rows.set(row.id, row).get(row.id);
  const saveItem = (item) => saveRow(items, { ...item, version: ++version });

  function listItems({ path, query: { cursor = 0, limit = 50, ...filter } }) {
    const viewer = { userId: backend.user.id, timeZone: backend.user.timeZone, now: new Date() };
    const undeleted = listRows(items, path.id).filter((item) => !item.deletedAt);
    const matches = selectItems(undeleted, filter, viewer);
    const end = Number(cursor) + limit;
    return {
      data: matches.slice(Number(cursor), end),
      nextCursor: end < matches.length ? String(end) : null,
    };
  }

  function listChanges({ path, query: { cursor = version } }) {
    const changed = listRows(items, path.id).filter((item) => item.version > Number(cursor));
    return {
      cursor: String(version),
      version,
      hasMore: false,
      reset: false,
      items: changed.filter((item) => !item.deletedAt),
      removedItemIds: changed.filter((item) => item.deletedAt).map((item) => item.id),
      changedResources: [],
    };
  }

  const routes = {
    'GET /me': () => backend.user,
    'POST /auth/sign-out': () => undefined,
    'GET /notifications': () => ({ ...buildPage(), unreadCount: 0 }),
    'GET /notification-settings': () => ({
      pushEnabled: true,
      mutedKinds: [],
      gatewayConfigured: true,
    }),
    'PUT /device': () => undefined,
    'GET /filters': () => buildPage(),
    'GET /projects/{id}/quick-notes': () => buildPage(),
    'GET /reminders': () => buildPage(),
    'GET /projects': () => buildPage([...projects.values()].map(addProjectVersion)),
    'POST /projects': ({ body }) => addProjectVersion(saveRow(projects, buildProject(body))),
    'PATCH /projects/{id}': ({ path, body }) =>
      addProjectVersion(saveRow(projects, { ...getRow(projects, path.id), ...body })),
    'GET /projects/{id}/members': () =>
      buildPage(members ?? [buildMember({ userId: backend.user.id })]),
    'GET /projects/{id}/changes': listChanges,
    'GET /projects/{id}/tags': ({ path }) => buildPage(listRows(tags, path.id)),
    'POST /projects/{id}/tags': ({ path, body }) => saveRow(tags, { ...body, projectId: path.id }),
    'PATCH /tags/{id}': ({ path, body }) => saveRow(tags, { ...getRow(tags, path.id), ...body }),
    'DELETE /tags/{id}': ({ path }) => void tags.delete(path.id),
    'GET /projects/{id}/items': listItems,
    'POST /projects/{id}/items': ({ path, body }) =>
      items.get(body.id) ?? saveItem(createLocalItem(body.id, path.id, body, getContext())),
    'GET /items/{id}': ({ path }) => getRow(items, path.id),
    'PATCH /items/{id}': ({ path, body }) =>
      saveItem(applyItemPatch(getRow(items, path.id), body, getContext())),
    'DELETE /items/{id}': ({ path }) =>
      void saveItem({ ...getRow(items, path.id), deletedAt: new Date().toISOString() }),
    'POST /items/{id}/restore': ({ path }) => saveItem({ ...items.get(path.id), deletedAt: null }),
  };
  for (const [route, handler] of Object.entries(routes)) backend.on(route, handler);

  return {
    /** The server's items, by ID. */
    items,

    seed(data) {
      for (const project of data.projects ?? []) saveRow(projects, project);
      for (const tag of data.tags ?? []) saveRow(tags, tag);
      for (const item of data.items ?? []) saveRow(items, item);
      members = data.members ?? members;
      version = Math.max(version, ...(data.items ?? []).map((item) => item.version));
      return backend;
    },

    /** Stores someone else's change and announces it over the socket. */
    changeItem(item) {
      saveItem(item);
      backend.sendLiveMessage({ type: 'projectChanged', projectId: item.projectId, version });
    },
  };
}
