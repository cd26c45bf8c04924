import { View } from 'react-native';

import type { Filter } from '../../api/schema.gen';
import type { Local } from '../../offline/types';
import { createThemedStyles, spacing } from '../../theme';
import { describeFilter } from '../../utils/filters/describeFilter';
import { hasLostAllTags } from '../../utils/filters/filterCriteria';
import { SyncStateLabel } from '../items/MetadataLabel';
import { Badge, IconButton, ListRow, Text } from '../ui';

interface FilterRowProps {
  filter: Local<Filter>;
  /** Shown when the list mixes projects. */
  projectName?: string;
  onPress: () => void;
  onChangeDefault: (isDefault: boolean) => void;
}

export function FilterRow({ filter, projectName, onPress, onChangeDefault }: FilterRowProps) {
  const styles = useStyles();
  const { name, isDefault, syncState } = filter;

  return (
    <View style={styles.row}>
      <ListRow divider={false} trailing={null} onPress={onPress} style={styles.details}>
        <View style={styles.titleLine}>
          <Text style={styles.name}>{name}</Text>
          {isDefault && <Badge label="Default" color="warning" outlined />}
          <SyncStateLabel syncState={syncState} />
        </View>
        <Text variant="metadata" color={hasLostAllTags(filter) ? 'danger' : 'textSecondary'}>
          {[projectName, describeFilter(filter)].filter(Boolean).join(' · ')}
        </Text>
      </ListRow>
      <IconButton
        role="switch"
        aria-checked={isDefault}
        label={`Use ${name} in Focus`}
        icon={isDefault ? 'star' : 'star-outline'}
        color={isDefault ? 'warning' : 'textSecondary'}
        size={22}
        onPress={() => onChangeDefault(!isDefault)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  details: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
