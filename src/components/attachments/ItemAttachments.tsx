import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '../../api/schema.gen';
import { useAttachmentMutations } from '../../hooks/attachments/useAttachmentMutations';
import { useAttachments } from '../../hooks/attachments/useAttachments';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import { spacing } from '../../theme';
import { isPhoto } from '../../utils/attachments/files';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { formatCount } from '../../utils/text';
import { Skeleton, SkeletonBlock, Text } from '../ui';
import { AttachmentCard } from './AttachmentCard';
import { AttachmentsRow } from './AttachmentsRow';
import { PhotoThumbnail } from './PhotoThumbnail';

/** Changes when an upload finishes, so that a local copy's failure does not outlive it. */
function getImageKey({ id, localUri }: ItemAttachment): string {
  return localUri ?? id;
}

export function ItemAttachments({ item }: { item: Item }) {
  const navigation = useNavigation();
  const { projectId, id: itemId, attachmentCount } = item;
  const { attachments, isLoading, hasFetchFailed, cachedCount } = useAttachments(projectId, itemId);
  const isOnline = useIsOnline();
  const { attachFiles } = useAttachmentMutations(projectId);
  const [failedImageKeys, setFailedImageKeys] = useState<string[]>([]);

  const missingCount = attachmentCount - cachedCount;
  const hasUnloadedFiles = missingCount > 0 && (isLoading || hasFetchFailed);
  const hasPreview = (attachment: ItemAttachment) =>
    isPhoto(attachment) &&
    (attachment.hasThumbnail || !!attachment.localUri) &&
    !failedImageKeys.includes(getImageKey(attachment));
  const photos = attachments.filter(hasPreview);
  const otherFiles = attachments.filter((attachment) => !hasPreview(attachment));
  const viewPhoto = (attachmentId: string) =>
    navigation.navigate('PhotoViewer', { projectId, itemId, attachmentId });

  return (
    <AttachmentsRow
      isEmpty={attachments.length === 0 && !hasUnloadedFiles}
      cameraTarget={{ projectId, itemId }}
      onPick={(files) => void runReportingErrors(attachFiles(itemId, files))}
    >
      {hasUnloadedFiles && isLoading && (
        <Skeleton>
          <SkeletonBlock height={44} />
        </Skeleton>
      )}
      {hasUnloadedFiles && hasFetchFailed && (
        <Text color="textSecondary">
          {isOnline
            ? `Couldn’t load ${formatCount(missingCount, 'file')}. Pull down to retry.`
            : `${formatCount(missingCount, 'file')} will load when you’re back online.`}
        </Text>
      )}
      {photos.length > 0 && (
        <View style={styles.photos}>
          {photos.map((photo) => (
            <PhotoThumbnail
              key={photo.id}
              attachment={photo}
              onPress={() => viewPhoto(photo.id)}
              onError={() => setFailedImageKeys((keys) => [...keys, getImageKey(photo)])}
            />
          ))}
        </View>
      )}
      {otherFiles.map((file) => (
        <AttachmentCard
          key={file.id}
          item={item}
          attachment={file}
          onViewPhoto={() => viewPhoto(file.id)}
        />
      ))}
    </AttachmentsRow>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
