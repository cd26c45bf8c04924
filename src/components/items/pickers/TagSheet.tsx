import { useState } from 'react';

import { getErrorMessage } from '../../../api/errorMessages';
import { useSelectionDraft, type SelectionProps } from '../../../hooks/items/useSelectionDraft';
import { useTagMutations } from '../../../hooks/tags/useTagMutations';
import { useTags } from '../../../hooks/tags/useTags';
import { getNextTagColor } from '../../../theme';
import { matchesName } from '../../../utils/items/selection';
import { runReportingErrors } from '../../../utils/runReportingErrors';
import { normalizeTagName } from '../../../utils/tags/normalizeTagName';
import { tagNameSchema } from '../../../utils/tags/tagSchema';
import { CheckboxRow, ColorDot, ListRow, SkeletonRows, TextField } from '../../ui';
import { MAX_PICKER_ROWS, PickerSheet } from './PickerSheet';

export function TagSheet({ projectId, ...props }: SelectionProps & { projectId: string }) {
  const { tags, isLoading, error } = useTags(projectId);
  const { createTag } = useTagMutations(projectId);
  const { draftIds, selectId, applyAndClose } = useSelectionDraft(props);
  const [query, setQuery] = useState('');

  const name = query.trim();
  const matches = tags.filter((tag) => matchesName(tag.name, name));
  const existingTag = tags.find((tag) => normalizeTagName(tag.name) === normalizeTagName(name));
  const nameError = name ? tagNameSchema.safeParse(name).error?.issues[0]?.message : undefined;
  const isNameValid = name !== '' && !nameError;

  async function selectTypedTag() {
    if (!isNameValid) return;
    setQuery('');
    const color = getNextTagColor(tags.length);
    selectId(existingTag?.id ?? (await createTag({ name, color })), true);
  }

  function getHint() {
    if (error) return getErrorMessage(error);
    if (matches.length > MAX_PICKER_ROWS) return 'Type a name to find more tags.';
    if (!isLoading && !name && tags.length === 0) return 'No tags yet. Type a name to create one.';
  }

  return (
    <PickerSheet
      title="Tags"
      hint={getHint()}
      onClose={applyAndClose}
      searchField={
        <TextField
          hideLabel
          label="Find or create a tag"
          placeholder="Find or create a tag"
          icon="search"
          autoCapitalize="none"
          returnKeyType="done"
          value={query}
          error={nameError}
          onChangeText={setQuery}
          onSubmitEditing={() => runReportingErrors(selectTypedTag())}
        />
      }
    >
      {isLoading && <SkeletonRows rowCount={3} />}
      {isNameValid && !existingTag && (
        <ListRow
          title={`Create “${name}”`}
          icon="add"
          color="accent"
          divider={false}
          trailing={null}
          onPress={() => runReportingErrors(selectTypedTag())}
        />
      )}
      {matches.slice(0, MAX_PICKER_ROWS).map((tag) => (
        <CheckboxRow
          key={tag.id}
          label={tag.name}
          leading={<ColorDot color={tag.color} size={12} />}
          checked={draftIds.includes(tag.id)}
          onChange={(checked) => selectId(tag.id, checked)}
        />
      ))}
    </PickerSheet>
  );
}
