import { View } from 'react-native';

import type { Item } from '../../../api/schema.gen';
import { useItemActions } from '../../../hooks/items/useItemActions';
import { useProject } from '../../../hooks/projects/useProject';
import { useCurrentUser } from '../../../hooks/session/useCurrentUser';
import type { Local } from '../../../offline/types';
import { createThemedStyles, spacing, typography } from '../../../theme';
import { getStatusActionLabel, isMarkedBy, ITEM_TYPE_LABELS } from '../../../utils/items/status';
import { getTitleVariant } from '../../../utils/items/titleVariant';
import { LinkedText } from '../../comments/LinkedText';
import { Button, Text, Touchable } from '../../ui';
import { SyncStateLabel } from '../MetadataLabel';

export function ItemHeading({ item, onEdit }: { item: Local<Item>; onEdit: () => void }) {
  const styles = useStyles();
  const { project } = useProject(item.projectId);
  const { markItem } = useItemActions();
  const isMarked = isMarkedBy(item, useCurrentUser().id);

  return (
    <View style={styles.heading}>
      <View style={styles.captionRow}>
        <Text color="textSecondary" numberOfLines={1} style={styles.caption}>
          {[ITEM_TYPE_LABELS[item.type], project?.name].filter(Boolean).join(' · ')}
        </Text>
        <SyncStateLabel syncState={item.syncState} />
      </View>
      <Touchable accessible={false} role="none" onPress={onEdit}>
        <Text role="heading" variant={getTitleVariant(item.title)}>
          {item.title}
        </Text>
      </Touchable>
      {!!item.body && <LinkedText text={item.body} color="textSecondary" />}
      <Button
        label={getStatusActionLabel(item.type, isMarked)}
        icon={isMarked ? 'arrow-undo-outline' : 'checkmark'}
        variant={isMarked ? 'secondary' : 'primary'}
        onPress={() => markItem(item, !isMarked)}
        style={styles.statusButton}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { gap: 6, padding: spacing.gutter, backgroundColor: colors.surface },
  captionRow: { flexDirection: 'row', gap: spacing.md },
  caption: { ...typography.metadata, flex: 1, textTransform: 'uppercase' },
  statusButton: { marginTop: 6 },
}));
