import { randomUUID } from 'node:crypto';

import { SESSION_STORAGE_KEY } from '../src/stores/SessionStore';
import { buildUser } from './builders';
import { createFakeBackend } from './fakeBackend';
import { createFakePush } from './fakePush';
import { createMemoryStorage } from './memoryStorage';

function createFakeFileStorage() {
  return {
    copyToDurableStorage: jest.fn(async (_, userId, name) => `file:///uploads/${userId}/${name}`),
    resolveUri: jest.fn(async (uri) => uri),
    /** The backend's handler receives `{ [fieldName]: file }` as the body. */
    createFormData: jest.fn(async (fieldName, file) => JSON.stringify({ [fieldName]: file })),
    deleteFile: jest.fn(async () => undefined),
    deleteOpenedFile: jest.fn(async () => undefined),
    deleteUserFiles: jest.fn(async () => undefined),
  };
}

/** Returns services that are signed in as `user`, or signed out when it is null. */
export function createFakeDataServices({ backend = createFakeBackend(), user = buildUser() } = {}) {
  if (user) backend.user = user;
  const session = user ? [[SESSION_STORAGE_KEY, JSON.stringify({ token: 'token', user })]] : [];
  return {
    apiUrl: 'https://tercet.test',
    keyValueStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(session),
    fileStorage: createFakeFileStorage(),
    attachmentCache: {
      getFile: jest.fn(async (id, variant) => `file:///attachments/${id}.${variant}`),
      retainFiles: jest.fn(async () => undefined),
    },
    connectivity: {
      subscribeToNetwork: backend.subscribeToNetwork,
      subscribeToForeground: jest.fn(() => () => undefined),
    },
    push: createFakePush(),
    createId: randomUUID,
    createSocket: backend.createSocket,
    httpAdapter: backend.httpAdapter,
  };
}
