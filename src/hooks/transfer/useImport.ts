import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { ApiError } from '../../api/ApiError';
import type { DateOrder } from '../../api/schema.gen';
import { MAX_IMPORT_SIZE_BYTES } from '../../config/imports';
import type { PickedFile } from '../../services/itemServices';
import { useServices } from '../../services/ServicesContext';
import { useAccount } from '../useAccount';

/** Previews `file`, and imports it on `importMutation.mutate()`. A retry never imports it twice. */
export function useImport(projectId: string, file: PickedFile, dateOrder: DateOrder | undefined) {
  const account = useAccount();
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
    queryFn: async () =>
      account.api.post('/projects/{id}/import-previews', await createRequestOptions()),
    // Each fetch uploads the whole file.
    staleTime: 'static',
    retry: false,
    gcTime: 0,
    meta: { persist: false },
  });

  const importMutation = useMutation({
    mutationFn: async () =>
      account.api
        .withIdempotencyKey(idempotencyKey)
        .post('/projects/{id}/imports', await createRequestOptions()),
    onSuccess: () => void account.syncProject(projectId),
  });

  return { previewQuery, importMutation };
}
