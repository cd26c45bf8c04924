import { randomUUID } from 'node:crypto';

import { buildPage, buildProject, DEFAULT_PROJECT_ID, DEFAULT_USER_ID } from './builders';
import { createFakeBackend } from './fakeBackend';

export function buildFilter(overrides = {}) {
  return {
    id: randomUUID(),
    projectId: DEFAULT_PROJECT_ID,
    ownerId: DEFAULT_USER_ID,
    scope: 'personal',
    name: 'Venue',
    types: [],
    statuses: [],
    tagIds: [],
    tagNames: [],
    assignedToMe: false,
    isDefault: false,
    canEdit: true,
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}

/** Builds an answer of `GET /focus` without rows; the app derives them from its item cache. */
export function buildFocus(overrides = {}) {
  return {
    filter: null,
    overdue: buildPage(),
    today: buildPage(),
    doneToday: buildPage(),
    overdueCount: 0,
    todayCount: 0,
    doneTodayCount: 0,
    ownOverdueCount: 0,
    hiddenCount: 0,
    ...overrides,
  };
}

/** Returns a backend with one project unless `data` has others, and with the filter routes. */
export function createPlanningBackend({ filters = [], ...data } = {}) {
  const backend = createFakeBackend().seed({ projects: [buildProject()], ...data });
  const filtersById = new Map(filters.map((filter) => [filter.id, filter]));
  const saveFilter = (filter) => filtersById.set(filter.id, filter).get(filter.id);

  backend.on('GET /filters', () => buildPage([...filtersById.values()]));
  backend.on('POST /filters', ({ body }) => saveFilter(buildFilter(body)));
  backend.on('PATCH /filters/{id}', ({ path, body }) =>
    saveFilter({ ...filtersById.get(path.id), ...body }),
  );
  backend.on('DELETE /filters/{id}', ({ path }) => void filtersById.delete(path.id));
  backend.on('GET /item-count', () => ({ count: 0 }));
  backend.on('GET /focus', () => buildFocus());
  return backend;
}
