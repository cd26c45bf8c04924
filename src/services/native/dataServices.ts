import { randomUUID } from 'expo-crypto';

import type { DataServices } from '../dataServices';
import { attachmentCache } from './attachmentCache';
import { connectivity } from './connectivity';
import { fileStorage } from './fileStorage';
import { cacheStorage, keyValueStorage } from './keyValueStorage';
import { push } from './push';
import { secureStorage } from './secureStorage';

export const nativeDataServices: Omit<DataServices, 'apiUrl'> = {
  keyValueStorage,
  cacheStorage,
  secureStorage,
  fileStorage,
  attachmentCache,
  connectivity,
  push,
  createId: randomUUID,
  createSocket: (url) => new WebSocket(url),
};
