import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme';
import { Sheet, Text, TextButton } from '../../ui';

/** Longer lists are narrowed by typing, so a sheet never mounts hundreds of rows. */
export const MAX_PICKER_ROWS = 40;

interface PickerSheetProps extends PropsWithChildren {
  title: string;
  searchField?: ReactNode;
  /** A remark under the rows. */
  hint?: string;
  onClose: () => void;
}

/** The frame of a multiple-choice picker. Done and dismissing both keep the choices. */
export function PickerSheet({ title, searchField, hint, onClose, children }: PickerSheetProps) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      headerAction={<TextButton label="Done" size="body" onPress={onClose} />}
    >
      {searchField && <View style={styles.inset}>{searchField}</View>}
      {children}
      {!!hint && (
        <Text variant="secondary" color="textSecondary" style={styles.inset}>
          {hint}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.sm },
});
