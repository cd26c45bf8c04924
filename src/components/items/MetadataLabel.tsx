import { StyleSheet, View } from 'react-native';

import type { SyncState } from '../../offline/types';
import { spacing, type ColorName } from '../../theme';
import { ColorDot, Icon, Text, type IconName } from '../ui';

interface MetadataLabelProps {
  text: string | number;
  /** The spoken form, when `text` relies on its icon. */
  label?: string;
  icon?: IconName;
  dotColor?: string;
  color?: ColorName;
  emphasized?: boolean;
}

/** One small fact under a title. */
export function MetadataLabel({
  text,
  label,
  icon,
  dotColor,
  color = 'textSecondary',
  emphasized = false,
}: MetadataLabelProps) {
  return (
    <View style={styles.label}>
      {icon && <Icon name={icon} size={13} color={color} />}
      {!!dotColor && <ColorDot color={dotColor} />}
      <Text
        aria-label={label}
        variant="metadata"
        weight={emphasized ? 'medium' : undefined}
        color={color}
        numberOfLines={emphasized ? 2 : 1}
        style={styles.text}
      >
        {text}
      </Text>
    </View>
  );
}

export function SyncStateLabel({ syncState }: { syncState?: SyncState }) {
  if (!syncState) return null;
  return syncState === 'pending' ? (
    <MetadataLabel icon="cloud-upload-outline" text="Pending" />
  ) : (
    <MetadataLabel icon="alert-circle-outline" text="Not saved" color="danger" />
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
