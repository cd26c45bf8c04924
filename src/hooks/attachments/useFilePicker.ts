import { useState } from 'react';
import { Linking } from 'react-native';

import { createCameraTargetStore, type CameraTarget } from '../../offline/cameraTarget';
import { CameraPermissionError, type PickedFile } from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { confirmAction } from '../../stores/confirmation';
import { getFileError } from '../../utils/attachments/files';
import { useAccount } from '../useAccount';

async function offerCameraSettings() {
  const isConfirmed = await confirmAction({
    title: 'Camera access is off',
    message: 'To take a photo, allow Tercet to use the camera in your phone’s settings.',
    confirmLabel: 'Open settings',
    cancelLabel: 'Not now',
  });
  if (isConfirmed) await Linking.openSettings();
}

/**
 * Passes acceptable files to `onPick`, and explains each refused one in `error`. `cameraTarget`
 * receives the photo instead if the app has to restart after the camera.
 */
export function useFilePicker(onPick: (files: PickedFile[]) => void, cameraTarget: CameraTarget) {
  const { attachmentPicker, keyValueStorage } = useServices();
  const targetStore = createCameraTargetStore(keyValueStorage, useAccount().userId);
  const [error, setError] = useState('');

  async function takePhoto() {
    await targetStore.save(cameraTarget);
    try {
      return await attachmentPicker.takePhoto();
    } finally {
      await targetStore.clear();
    }
  }

  async function runPicker(pick: () => Promise<PickedFile[]>) {
    setError('');
    try {
      const files = await pick();
      setError(files.flatMap((file) => getFileError(file) ?? []).join('\n'));
      const acceptedFiles = files.filter((file) => !getFileError(file));
      if (acceptedFiles.length > 0) onPick(acceptedFiles);
    } catch (pickError) {
      if (pickError instanceof CameraPermissionError) await offerCameraSettings();
      else setError('Couldn’t get that file. Try again, or choose another one.');
    }
  }

  return {
    takePhoto: () => runPicker(takePhoto),
    pickPhotos: () => runPicker(() => attachmentPicker.pickPhotos()),
    pickFiles: () => runPicker(() => attachmentPicker.pickFiles()),
    error,
  };
}
