import type { QueryKey } from '@tanstack/react-query';

import type { Attachment } from '../../api/schema.gen';
import type { PickedFile } from '../../services/itemServices';
import { queryKeys } from '../queryKeys';
import { removeRow, upsertRow } from '../queryRows';
import { defineMutation } from '../queue/defineMutation';
import type { ItemChildTarget } from './ItemChildTarget';

export interface ItemAttachment extends Attachment {
  /** The copy on this device, until the upload finishes. */
  localUri?: string;
}

export function getAttachmentsKey(projectId: string, itemId: string) {
  return queryKeys.itemResource(projectId, itemId, 'attachments');
}

export function isAttachmentsKey([root, , resource, , itemResource]: QueryKey): boolean {
  return root === 'project' && resource === 'item' && itemResource === 'attachments';
}

const upload = defineMutation<ItemChildTarget & PickedFile, ItemAttachment>({
  kind: 'attachment.upload',
  operation: 'create',
  isUpload: true,
  describe: ({ fileName }) => ({ summary: `Attach “${fileName}”` }),
  getFileUri: ({ uri }) => uri,
  apply: (current, { id, itemId, uri, fileName, mimeType, sizeBytes }, { userId, queuedAt }) =>
    current ?? {
      id,
      itemId,
      fileName,
      mimeType,
      sizeBytes,
      localUri: uri,
      storageKey: '',
      hasThumbnail: false,
      dropboxPath: null,
      uploadedBy: userId,
      createdAt: queuedAt,
    },
  // The query carries the name, since React Native percent-encodes it in the multipart header.
  send: async (api, { id, itemId, uri, fileName, mimeType }, { fileStorage, onUploadProgress }) =>
    api.post('/items/{id}/attachments', {
      path: { id: itemId },
      query: { attachmentId: id, fileName },
      formData: await fileStorage.createFormData('file', { uri, name: fileName, mimeType }),
      onUploadProgress,
    }),
  commit: ({ queryClient }, attachment, { projectId, itemId }) =>
    upsertRow(queryClient, getAttachmentsKey(projectId, itemId), attachment, []),
});

const remove = defineMutation<ItemChildTarget & { fileName: string }, ItemAttachment, void>({
  kind: 'attachment.delete',
  operation: 'delete',
  describe: ({ fileName }) => ({ summary: `Delete “${fileName}”` }),
  apply: () => undefined,
  send: (api, { id }) => api.delete('/attachments/{id}', { path: { id } }),
  commit: ({ queryClient }, _, { id, projectId, itemId }) =>
    removeRow(queryClient, getAttachmentsKey(projectId, itemId), id),
});

export const attachmentMutations = { upload, remove };
