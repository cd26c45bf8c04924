import { useUploadProgress } from '../../hooks/sync/useUploadProgress';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import type { Local } from '../../offline/types';
import { SyncStateLabel } from '../items/MetadataLabel';
import { ProgressBar } from '../ui';

export function UploadStatus({ attachment }: { attachment: Local<ItemAttachment> }) {
  const progress = useUploadProgress(attachment.id);
  if (progress === undefined) return <SyncStateLabel syncState={attachment.syncState} />;
  return (
    <ProgressBar progress={progress} label={`Uploading ${attachment.fileName}`} color="accent" />
  );
}
