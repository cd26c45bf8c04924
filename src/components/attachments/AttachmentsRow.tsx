import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFilePicker } from '../../hooks/attachments/useFilePicker';
import type { CameraTarget } from '../../offline/cameraTarget';
import type { PickedFile } from '../../services/itemServices';
import { spacing } from '../../theme';
import { ActionMenu, FieldError, Icon, IconButton, ListRow, Text } from '../ui';

interface AttachmentsRowProps extends PropsWithChildren {
  isEmpty: boolean;
  cameraTarget: CameraTarget;
  onPick: (files: PickedFile[]) => void;
}

/** Shows `children` beside the control that adds files, and why any picked file was refused. */
export function AttachmentsRow({ isEmpty, cameraTarget, onPick, children }: AttachmentsRowProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { takePhoto, pickPhotos, pickFiles, error } = useFilePicker(onPick, cameraTarget);
  const openMenu = () => setIsMenuOpen(true);

  return (
    <>
      {isEmpty ? (
        <ListRow icon="attach" trailing={<Icon name="add" color="accent" />} onPress={openMenu}>
          <Text color="textSecondary">Attach a file</Text>
          <FieldError message={error} />
        </ListRow>
      ) : (
        <ListRow
          icon="attach"
          trailing={
            <IconButton
              icon="add"
              label="Attach a file"
              color="accent"
              size={22}
              onPress={openMenu}
              style={styles.addButton}
            />
          }
        >
          <View style={styles.files}>
            {children}
            <FieldError message={error} />
          </View>
        </ListRow>
      )}
      <ActionMenu
        visible={isMenuOpen}
        title="Attach"
        onClose={() => setIsMenuOpen(false)}
        actions={[
          { label: 'Take a photo', icon: 'camera-outline', onPress: takePhoto },
          { label: 'Choose photos', icon: 'images-outline', onPress: pickPhotos },
          { label: 'Choose files', icon: 'document-outline', onPress: pickFiles },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  files: { gap: spacing.sm, marginVertical: -spacing.xs },
  addButton: { marginHorizontal: -11 },
});
