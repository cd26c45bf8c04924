import { randomUUID } from 'expo-crypto';

import type { Connectivity } from '../../src/services/connectivity';
import type { DataServices } from '../../src/services/dataServices';
import {
  attachmentCache,
  cacheStorage,
  fileStorage,
  keyValueStorage,
  secureStorage,
} from './browserStorage';
import { push } from './push';

function subscribeToEvents(target: EventTarget, eventTypes: string[], listener: () => void) {
  for (const type of eventTypes) target.addEventListener(type, listener);
  return () => eventTypes.forEach((type) => target.removeEventListener(type, listener));
}

const connectivity: Connectivity = {
  subscribeToNetwork(listener) {
    listener(navigator.onLine);
    return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
  },
  subscribeToForeground: (listener) =>
    subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
};

export const previewDataServices: Omit<DataServices, 'apiUrl'> = {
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
