import type { AxiosAdapter } from 'axios';

import type { LiveSocket } from '../api/LiveConnection';
import type { Connectivity } from './connectivity';
import type { PushService } from './push';
import type { FileStorage, KeyValueStorage, StringStorage } from './storage';

/** What the data layer needs from its environment. */
export interface DataServices {
  /** The server's origin, without the base path. */
  apiUrl: string;
  keyValueStorage: KeyValueStorage;
  secureStorage: StringStorage;
  fileStorage: FileStorage;
  connectivity: Connectivity;
  push: PushService;
  /** Returns a random UUID. */
  createId(): string;
  createSocket(url: string): LiveSocket;
  /** Replaces axios's own transport. */
  httpAdapter?: AxiosAdapter;
}
