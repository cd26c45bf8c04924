import { useState } from 'react';
import { Linking } from 'react-native';

import {
  CameraPermissionError,
  type AttachmentPicker,
  type PickedFile,
} from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { confirmAction } from '../../stores/confirmation';
import { getFileError } from '../../utils/attachments/files';

async function offerCameraSettings() {
  const isConfirmed = await confirmAction({
    title: 'Camera access is off',
    message: 'To take a photo, allow Tercet to use the camera in your phone’s settings.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}

/** Passes acceptable files to `onPick`, and explains each refused one in `error`. */
export function useFilePicker(onPick: (files: PickedFile[]) => void) {
  const { attachmentPicker } = useServices();
  const [error, setError] = useState('');

  async function pickFrom(method: keyof AttachmentPicker) {
    setError('');
    try {
      const files = await attachmentPicker[method]();
      setError(files.flatMap((file) => getFileError(file) ?? []).join('\n'));
      const acceptedFiles = files.filter((file) => !getFileError(file));
      if (acceptedFiles.length > 0) onPick(acceptedFiles);
    } catch (pickError) {
      if (pickError instanceof CameraPermissionError) await offerCameraSettings();
      else setError('Couldn’t get that file. Try again, or choose another one.');
    }
  }

  return { pickFrom, error };
}
