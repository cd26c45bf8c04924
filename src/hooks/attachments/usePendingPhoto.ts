import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { createCameraTargetStore } from '../../offline/cameraTarget';
import { queueUploads } from '../../offline/queueUploads';
import { useServices } from '../../services/ServicesContext';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { useAccount } from '../useAccount';

/** Attaches a photo that was taken while Android ended the app, and returns to its item. */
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
      await queueUploads(account, fileStorage, target, files);
      await targetStore.clear();
      if (files.length > 0) navigation.navigate('ItemDetail', target);
    }

    void runReportingErrors(attachPendingPhoto());
  }, [account, attachmentPicker, fileStorage, keyValueStorage, navigation]);
}
