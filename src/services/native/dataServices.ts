import { randomUUID } from 'expo-crypto';

import type { DataServices } from '../dataServices';
import { connectivity } from './connectivity';
import { fileStorage } from './fileStorage';
import { keyValueStorage } from './keyValueStorage';
import { push } from './push';
import { secureStorage } from './secureStorage';

export const nativeDataServices: Omit<DataServices, 'apiUrl'> = {
  keyValueStorage,
  secureStorage,
  fileStorage,
  connectivity,
  push,
  createId: randomUUID,
  createSocket: (url) => new WebSocket(url),
};
