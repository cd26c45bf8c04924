import { StyleSheet, View } from 'react-native';

import { PhotoPage } from '../../components/attachments/PhotoPage';
import { EmptyState, Header, IconButton, Screen, Text } from '../../components/ui';
import { useAttachments } from '../../hooks/attachments/useAttachments';
import { useItem } from '../../hooks/items/useItem';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import { isPhoto } from '../../utils/attachments/files';

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const { projectId, itemId, attachmentId } = route.params;
  const { item } = useItem(itemId);
  const photos = useAttachments(projectId, itemId).attachments.filter(isPhoto);
  const index = photos.findIndex(({ id }) => id === attachmentId);
  const photo = photos[index];

  function showAdjacentPhoto(step: number) {
    const adjacentPhoto = photos[index + step];
    if (adjacentPhoto) navigation.setParams({ attachmentId: adjacentPhoto.id });
  }

  if (!item || !photo) {
    return (
      <Screen>
        <Header />
        <EmptyState
          drawing="trash"
          title="This photo was deleted"
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  return (
    <Screen insetBottom>
      <PhotoPage
        key={photo.localUri ?? photo.id}
        item={item}
        photo={photo}
        onSwipe={showAdjacentPhoto}
      />
      {photos.length > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-back"
            label="Previous photo"
            disabled={index === 0}
            onPress={() => showAdjacentPhoto(-1)}
          />
          <Text variant="secondary" color="textSecondary">
            {index + 1} of {photos.length}
          </Text>
          <IconButton
            icon="chevron-forward"
            label="Next photo"
            disabled={index === photos.length - 1}
            onPress={() => showAdjacentPhoto(1)}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingVertical: spacing.xs,
  },
});
