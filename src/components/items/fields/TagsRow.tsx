import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SelectionProps } from '../../../hooks/items/useSelectionDraft';
import { useTags } from '../../../hooks/tags/useTags';
import { spacing } from '../../../theme';
import { formatCount } from '../../../utils/text';
import { Chip, ListRow, Text } from '../../ui';
import { ChipGroup } from '../ChipGroup';
import { TagSheet } from '../pickers/TagSheet';

export function TagsRow(props: Omit<SelectionProps, 'onClose'> & { projectId: string }) {
  const [isOpen, setIsOpen] = useState(false);
  const { projectId, selectedIds } = props;
  const { tags: projectTags, isLoading, error } = useTags(projectId);
  const tags = projectTags.filter(({ id }) => selectedIds.includes(id));
  const names = tags.map(({ name }) => name).join(', ');
  const isLoaded = !isLoading && !error;
  const placeholder =
    !isLoaded && selectedIds.length > 0 ? formatCount(selectedIds.length, 'tag') : 'Add tags';

  return (
    <>
      <ListRow
        aria-label={names ? `Tags: ${names}` : placeholder}
        icon="pricetag-outline"
        onPress={() => setIsOpen(true)}
      >
        {tags.length === 0 ? (
          <Text color="textSecondary">{placeholder}</Text>
        ) : (
          <ChipGroup style={styles.tags}>
            {tags.map((tag) => (
              <Chip key={tag.id} label={tag.name} dotColor={tag.color} />
            ))}
          </ChipGroup>
        )}
      </ListRow>
      {isOpen && <TagSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ tags: { rowGap: spacing.sm, marginVertical: -spacing.xs } });
