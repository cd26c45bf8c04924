import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import type { DateOrder } from '../../api/schema.gen';
import { MAX_IMPORT_SIZE_BYTES } from '../../config/imports';
import type { PickedFile } from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { formatImportCount, getImportErrorMessage } from '../../utils/transfer/importLabels';
import { useAccount } from '../useAccount';

/** Previews `file`, and imports it on `importMutation.mutate()`. A retry never imports it twice. */
export function useImport(projectId: string, file: PickedFile, dateOrder: DateOrder | undefined) {
  const account = useAccount();
  const navigation = useNavigation();
  const { fileStorage } = useServices();
  const [idempotencyKey] = useState(() => account.createId());

  async function createRequestOptions() {
    if (file.sizeBytes > MAX_IMPORT_SIZE_BYTES) {
      const detail = `sizeBytes ${file.sizeBytes} exceeds ${MAX_IMPORT_SIZE_BYTES}`;
      throw new ApiError({ status: 413, code: 'import_too_large', detail });
    }
    const formData = await fileStorage.createFormData('file', { ...file, name: 'import' });
    return { path: { id: projectId }, query: { dateOrder }, formData };
  }

  const previewQuery = useQuery({
    queryKey: ['importPreview', idempotencyKey, dateOrder],
    queryFn: async ({ signal }) =>
      account.api.post('/projects/{id}/import-previews', {
        ...(await createRequestOptions()),
        signal,
      }),
    // Each fetch uploads the whole file.
    staleTime: 'static',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });

  // The import continues after the user has left the screen, so its result is reported from here.
  const importMutation = useMutation({
    mutationFn: async () =>
      account.api
        .withIdempotencyKey(idempotencyKey)
        .post('/projects/{id}/imports', await createRequestOptions()),
    onSuccess({ itemCount }) {
      const quickNoteCount = previewQuery.data?.quickNoteCount ?? 0;
      showSnackbar({ message: `Imported ${formatImportCount(itemCount, quickNoteCount)}` });
      void account.syncProject(projectId);
    },
    onError(error) {
      if (navigation.isFocused()) return;
      showSnackbar({ message: `The import didn’t finish. ${getImportErrorMessage(error)}` });
    },
  });

  return { previewQuery, importMutation };
}
