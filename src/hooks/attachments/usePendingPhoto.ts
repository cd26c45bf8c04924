import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { createCameraTargetStore } from '../../offline/cameraTarget';
import { queueUploads } from '../../offline/queueUploads';
import { useServices } from '../../services/ServicesContext';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { useAccount } from '../useAccount';

/** Attaches a photo that was taken while Android ended the app, and returns to its item or editor. */
export function usePendingPhoto(): void {
  const account = useAccount();
  const navigation = useNavigation();
  const { attachmentPicker, fileStorage, keyValueStorage } = useServices();

  useEffect(() => {
    async function attachPendingPhoto() {
      const targetStore = createCameraTargetStore(keyValueStorage, account.userId);
      const target = await targetStore.load();
      if (!target) return;
      const files = await attachmentPicker.getPendingPhoto();
      if ('editorParams' in target) {
        navigation.navigate('ItemEditor', { ...target.editorParams, recoveredFiles: files });
      } else if (files.length > 0) {
        await queueUploads(account, fileStorage, target, files);
        navigation.navigate('ItemDetail', target);
      }
      await targetStore.clear();
    }

    void runReportingErrors(attachPendingPhoto());
  }, [account, attachmentPicker, fileStorage, keyValueStorage, navigation]);
}
