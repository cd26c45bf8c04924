import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useAttachmentSource } from '../../hooks/attachments/useAttachmentSource';
import type { ItemAttachment } from '../../offline/mutations/attachments';
import type { Local } from '../../offline/types';
import { createThemedStyles, radii, spacing } from '../../theme';
import { Touchable } from '../ui';
import { UploadStatus } from './UploadStatus';

const THUMBNAIL_SIZE = 76;

interface PhotoThumbnailProps {
  attachment: Local<ItemAttachment>;
  onPress: () => void;
  onError: () => void;
}

export function PhotoThumbnail({ attachment, onPress, onError }: PhotoThumbnailProps) {
  const styles = useStyles();
  const source = useAttachmentSource(attachment, 'thumbnail');

  return (
    <View style={styles.tile}>
      <Touchable aria-label={`View ${attachment.fileName}`} onPress={onPress} style={styles.frame}>
        {/* The disk cache would keep private photos after sign-out or a loss of access. */}
        <Image
          source={source}
          cachePolicy="memory"
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
      </Touchable>
      <UploadStatus attachment={attachment} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { width: THUMBNAIL_SIZE, gap: spacing.xs },
  frame: {
    height: THUMBNAIL_SIZE,
    borderRadius: radii.control,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
}));
