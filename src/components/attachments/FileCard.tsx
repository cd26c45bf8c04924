import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import type { Attachment } from '../../api/schema.gen';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { formatFileSize, isPhoto } from '../../utils/attachments/files';
import { Icon, Spinner, Text, Touchable } from '../ui';

interface FileCardProps extends PropsWithChildren {
  file: Pick<Attachment, 'fileName' | 'mimeType' | 'sizeBytes'>;
  trailing?: ReactNode;
  isBusy?: boolean;
  onPress?: () => void;
}

export function FileCard({ file, trailing, isBusy, onPress, children }: FileCardProps) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;

  return (
    <View style={styles.card}>
      <Container onPress={onPress} style={[styles.content, !trailing && styles.inset]}>
        {isBusy ? (
          <Spinner />
        ) : (
          <Icon name={isPhoto(file) ? 'image-outline' : 'document-outline'} size={18} />
        )}
        <View style={styles.lines}>
          <View style={styles.title}>
            <Text
              variant="secondary"
              weight="medium"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.name}
            >
              {file.fileName}
            </Text>
            <Text variant="secondary" color="textSecondary" style={styles.size}>
              {formatFileSize(file.sizeBytes)}
            </Text>
          </View>
          {children}
        </View>
      </Container>
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  content: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingVertical: spacing.sm,
  },
  inset: { paddingRight: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  title: { flexDirection: 'row', gap: spacing.sm },
  size: { flexShrink: 0 },
  name: { flexShrink: 1 },
}));
