import { randomUUID } from 'node:crypto';

import { createLocalItem } from '../src/offline/items/applyItemPatch';
import { OWNER_PERMISSIONS } from '../src/offline/mutations/projects';

export const DEFAULT_USER_ID = '00000000-0000-4000-8000-000000000001';
export const DEFAULT_PROJECT_ID = '00000000-0000-4000-8000-000000000002';
const CREATED_AT = '2027-01-01T09:00:00.000Z';

export function buildUser(overrides = {}) {
  return {
    id: DEFAULT_USER_ID,
    email: 'ana@example.com',
    displayName: 'Ana Moreno',
    timeZone: 'UTC',
    hasPassword: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

/** Builds the default user's project unless `overrides` says otherwise. */
export function buildProject(overrides = {}) {
  const owner = { id: DEFAULT_USER_ID, displayName: 'Ana Moreno' };
  return {
    id: DEFAULT_PROJECT_ID,
    ownerId: owner.id,
    owner,
    name: 'Spring Fair',
    description: '',
    visibility: 'private',
    cover: { color: 'teal', pattern: 'circles' },
    role: 'owner',
    permissions: OWNER_PERMISSIONS,
    openItemCount: 0,
    overdueItemCount: 0,
    doneItemCount: 0,
    totalItemCount: 0,
    memberCount: 1,
    members: [owner],
    version: 1,
    changeCursor: '1',
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  return {
    userId: DEFAULT_USER_ID,
    displayName: 'Ana Moreno',
    email: 'ana@example.com',
    role: 'owner',
    joinedAt: CREATED_AT,
    ...OWNER_PERMISSIONS,
    ...overrides,
  };
}

export function buildTag(overrides = {}) {
  return {
    id: randomUUID(),
    projectId: DEFAULT_PROJECT_ID,
    name: 'venue',
    color: '#4CCFCF',
    ...overrides,
  };
}

export function buildItem(overrides = {}) {
  const item = createLocalItem(
    randomUUID(),
    DEFAULT_PROJECT_ID,
    { type: overrides.type ?? 'task', title: 'Book the hall' },
    { userId: DEFAULT_USER_ID, queuedAt: CREATED_AT },
  );
  return { ...item, version: 1, ...overrides };
}

export function buildPage(data = []) {
  return { data, nextCursor: null };
}
