import type { ItemEditorParams } from '../navigation/areas/items';
import type { KeyValueStorage } from '../services/storage';
import { parseJson } from '../utils/parseJson';
import { getAccountKeyPrefix } from './Account';

/** The item or editor that the open camera's photo is for. Android may end the app behind it. */
export type CameraTarget =
  { projectId: string; itemId: string } | { editorParams: ItemEditorParams };

export function createCameraTargetStore(storage: KeyValueStorage, userId: string) {
  const key = `${getAccountKeyPrefix(userId)}cameraTarget`;

  return {
    load: async () => parseJson<CameraTarget>(await storage.getItem(key)),
    save: (target: CameraTarget) => storage.setItem(key, JSON.stringify(target)),
    clear: () => storage.removeItem(key),
  };
}
