import { Image } from 'expo-image';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import type { Item } from '../../api/schema.gen';
import { useAttachmentSource } from '../../hooks/attachments/useAttachmentSource';
import { useOpenAttachment } from '../../hooks/attachments/useOpenAttachment';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import { formatFileSize } from '../../utils/attachments/files';
import { EmptyState, Header, IconButton, Spinner } from '../ui';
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
  const source = useAttachmentSource(photo, 'content');
  const { openAttachment, isOpening } = useOpenAttachment(photo);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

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
      {status === 'failed' ? (
        <EmptyState
          drawing="error"
          title="Can’t show this photo"
          message="You may be offline, or this phone can’t display its format."
          action={{ label: 'Open in another app', onPress: openAttachment }}
        />
      ) : (
        <ZoomableView onSwipe={onSwipe}>
          <Image
            source={{ ...source, ...MAX_DECODED_SIZE }}
            accessible
            accessibilityLabel={photo.fileName}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={Platform.OS === 'android'}
            onLoad={() => setStatus('loaded')}
            onError={() => setStatus('failed')}
            style={StyleSheet.absoluteFill}
          />
          {status === 'loading' && <Spinner size="large" style={StyleSheet.absoluteFill} />}
        </ZoomableView>
      )}
    </>
  );
}
