import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { usePhotoUri } from '../../hooks/attachments/useAttachmentFile';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import type { Local } from '../../offline/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Icon, Touchable } from '../ui';
import { UploadStatus } from './UploadStatus';

const THUMBNAIL_SIZE = 76;

interface PhotoThumbnailProps {
  attachment: Local<ItemAttachment>;
  onPress: () => void;
  onError: () => void;
}

export function PhotoThumbnail({ attachment, onPress, onError }: PhotoThumbnailProps) {
  const styles = useStyles();
  const { uri, error } = usePhotoUri(attachment, 'thumbnail');

  return (
    <View style={styles.tile}>
      <Touchable aria-label={`View ${attachment.fileName}`} onPress={onPress} style={styles.frame}>
        {error && <Icon name="image-outline" />}
        {/* The disk cache would keep private photos after sign-out or a loss of access. */}
        {uri && (
          <Image
            source={{ uri }}
            cachePolicy="memory"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <UploadStatus attachment={attachment} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: THUMBNAIL_SIZE, gap: spacing.xs },
  frame: {
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
