import type { AxiosAdapter } from 'axios';

import type { LiveSocket } from '../api/LiveConnection';
import type { Connectivity } from './connectivity';
import type { PushService } from './push';
import type { AttachmentCache, FileStorage, KeyValueStorage, StringStorage } from './storage';

/** What the data layer needs from its environment. */
export interface DataServices {
  /** The server's origin, without the base path. */
  apiUrl: string;
  /** Holds what exists only on this device. The system never purges it. */
  keyValueStorage: KeyValueStorage;
  /** Holds copies of the server's data. It is not backed up, and the system may purge it. */
  cacheStorage: KeyValueStorage;
  secureStorage: StringStorage;
  fileStorage: FileStorage;
  attachmentCache: AttachmentCache;
  connectivity: Connectivity;
  push: PushService;
  /** Returns a random UUID. */
  createId(): string;
  createSocket(url: string): LiveSocket;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
}
