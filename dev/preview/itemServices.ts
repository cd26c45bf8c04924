import { getDocumentAsync } from 'expo-document-picker';

import { DEFAULT_MIME_TYPE } from '../../src/config/attachments';
import {
  CameraPermissionError,
  type ItemServices,
  type PickedFile,
} from '../../src/services/itemServices';
import { DateTimePicker } from './DateTimePicker';
import { downloadBlob } from './downloadBlob';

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
    async openFile(source, fileName) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(await downloadBlob(source));
      link.download = fileName;
      link.click();
    },
  },
};
