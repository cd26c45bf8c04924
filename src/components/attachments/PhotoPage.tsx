import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errorMessages';
import type { Item } from '../../api/schema.gen';
import { usePhotoUri } from '../../hooks/attachments/useAttachmentFile';
import { useOpenAttachment } from '../../hooks/attachments/useOpenAttachment';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import { formatFileSize } from '../../utils/attachments/files';
import { EmptyState, ErrorState, Header, IconButton, Spinner } from '../ui';
import { AttachmentMenuButton } from './AttachmentMenuButton';
import { ZoomableView } from './ZoomableView';

/**
 * Android crashes when it draws a bitmap of over 100 MB, so it decodes a photo to fit this size.
 * iOS would downscale to the view's size instead, which would blur a zoomed photo.
 */
const MAX_DECODED_SIZE = { width: 4096, height: 4096 };

interface PhotoPageProps {
  item: Item;
  photo: ItemAttachment;
  onSwipe: (step: number) => void;
}

export function PhotoPage({ item, photo, onSwipe }: PhotoPageProps) {
  const { uri, error, retry } = usePhotoUri(photo, 'content');
  const { openAttachment, isOpening } = useOpenAttachment(photo);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  function renderPhoto() {
    if (error) {
      return (
        <ErrorState
          title="Couldn’t download this photo"
          message={getErrorMessage(error)}
          onRetry={retry}
        />
      );
    }
    if (status === 'failed') {
      return (
        <EmptyState
          drawing="error"
          title="Can’t show this photo"
          message="This phone can’t display its format."
          action={{ label: 'Open in another app', onPress: openAttachment }}
        />
      );
    }
    return (
      <ZoomableView onSwipe={onSwipe}>
        {uri && (
          <Image
            source={{ uri, ...MAX_DECODED_SIZE }}
            accessible
            accessibilityLabel={photo.fileName}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={Platform.OS === 'android'}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
        )}
        {status === 'loading' && <Spinner size="large" style={StyleSheet.absoluteFill} />}
      </ZoomableView>
    );
  }

  return (
    <>
      <Header
        title={photo.fileName}
        subtitle={formatFileSize(photo.sizeBytes)}
        actions={
          <>
            <IconButton
              icon="share-outline"
              label="Share"
              disabled={isOpening}
              onPress={openAttachment}
            />
            <AttachmentMenuButton item={item} attachment={photo} onOpen={openAttachment} />
          </>
        }
      />
      {renderPhoto()}
    </>
  );
}
