import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { ItemType } from '../../api/schema.gen';
import { useChooseTarget, useTargets } from '../../hooks/integrations/useTargets';
import { spacing } from '../../theme';
import { describeAudience } from '../../utils/integrations/targets';
import { Chip, EmptyState, FieldLabel, RadioRow, TextButton, TextField } from '../ui';
import { TargetNotice, TargetPickerLayout, type TargetPickerProps } from './TargetPickerLayout';

const itemTypeOptions: { value: ItemType; label: string }[] = [
  { value: 'task', label: 'Tasks' },
  { value: 'event', label: 'Events' },
  { value: 'note', label: 'Notes' },
];

export function ChannelPicker({ integration, project }: TargetPickerProps) {
  const { targets, ...query } = useTargets(integration);
  const { chooseTarget, isChoosing } = useChooseTarget(integration);
  const [targetId, setTargetId] = useState(integration.target?.id);
  const [itemType, setItemType] = useState(integration.itemType ?? 'task');
  const [searchText, setSearchText] = useState('');
  const matches = targets.filter(({ name }) =>
    `#${name}`.includes(searchText.trim().toLowerCase()),
  );
  const selected = matches.find(({ id }) => id === targetId);

  const header = (
    <>
      <TargetNotice>
        New messages become Taks that are visible to {describeAudience(project)}. Edits to a Tak are
        posted in its thread.
      </TargetNotice>
      <View style={styles.fields}>
        <View>
          <FieldLabel>Messages become</FieldLabel>
          <View role="radiogroup" aria-label="Messages become" style={styles.types}>
            {itemTypeOptions.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={itemType === value}
                onPress={() => setItemType(value)}
              />
            ))}
          </View>
        </View>
        <TextField
          label="Channel"
          icon="search"
          placeholder="Search channels"
          autoCapitalize="none"
          autoCorrect={false}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
    </>
  );

  return (
    <TargetPickerLayout
      query={query}
      actionLabel="Start syncing"
      isSaving={isChoosing}
      onSave={selected && (() => chooseTarget({ targetId: selected.id, itemType }))}
    >
      <FlatList
        data={matches}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            inline
            drawing="search"
            title="No channels found"
            message="Only public channels can be connected."
          >
            <TextButton label="Refresh" loading={query.isRefreshing} onPress={query.refreshData} />
          </EmptyState>
        }
        renderItem={({ item: { id, name } }) => (
          <RadioRow label={`#${name}`} checked={id === targetId} onChange={() => setTargetId(id)} />
        )}
      />
    </TargetPickerLayout>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  types: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
