import type { KeyValueStorage } from '../services/storage';
import { parseJson } from '../utils/parseJson';
import { getAccountKeyPrefix } from './Account';

/** The item that the open camera's photo is for. Android may end the app behind the camera. */
export interface CameraTarget {
  projectId: string;
  itemId: string;
}

export function createCameraTargetStore(storage: KeyValueStorage, userId: string) {
  const key = `${getAccountKeyPrefix(userId)}cameraTarget`;

  return {
    load: async () => parseJson<CameraTarget>(await storage.getItem(key)),
    save: (target: CameraTarget) => storage.setItem(key, JSON.stringify(target)),
    clear: () => storage.removeItem(key),
  };
}
