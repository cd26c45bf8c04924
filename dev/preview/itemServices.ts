import { getDocumentAsync } from 'expo-document-picker';

import { DEFAULT_MIME_TYPE } from '../../src/config/attachments';
import {
  CameraPermissionError,
  type ItemServices,
  type PickedFile,
} from '../../src/services/itemServices';
import { DateTimePicker } from './DateTimePicker';

async function pickFromDisk(type: string): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple: true, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType, size = 0 }) => ({
    uri,
    fileName: name,
    mimeType: mimeType || DEFAULT_MIME_TYPE,
    sizeBytes: size,
  }));
}

export const previewItemServices: ItemServices = {
  DateTimePicker,

  attachmentPicker: {
    pickFiles: () => pickFromDisk('*/*'),
    pickPhotos: () => pickFromDisk('image/*'),
    async takePhoto() {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      if (state === 'denied') throw new CameraPermissionError();
      return pickFromDisk('image/*');
    },
    getPendingPhoto: async () => [],
  },

  attachmentOpener: {
    async openFile({ uri, headers }, fileName) {
      const response = await fetch(uri, { headers });
      if (!response.ok) throw new Error(`download ${fileName}: status ${response.status}`);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await response.blob());
      link.download = fileName;
      link.click();
    },
  },
};
