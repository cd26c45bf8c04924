import { View } from 'react-native';

import type { ItemStatus, Tag } from '../../api/schema.gen';
import { ITEM_TYPES } from '../../config/items';
import { STATUS_FILTER_LABELS, TYPE_FILTER_LABELS } from '../../utils/filters/describeFilter';
import { hasLostAllTags, type FilterRules } from '../../utils/filters/filterCriteria';
import { normalizeTagName } from '../../utils/tags/normalizeTagName';
import { FieldError } from '../ui';
import { MultipleChoiceChips } from './MultipleChoiceChips';

const STATUSES: ItemStatus[] = ['open', 'completed', 'unread', 'read'];
const LOST_TAGS_MESSAGE =
  'This filter’s tags were deleted, so it matches nothing. Choose other tags, or Any.';

interface FilterRuleFieldsProps {
  rules: FilterRules;
  tags: Tag[];
  tagError?: string;
  disabled: boolean;
  onChange: (changes: Partial<FilterRules>) => void;
}

export function FilterRuleFields({
  rules,
  tags,
  tagError,
  disabled,
  onChange,
}: FilterRuleFieldsProps) {
  // Across projects a name is offered once, by the tag that the filter already holds if any.
  const tagsByName = new Map<string, Tag>();
  for (const tag of tags) {
    const name = normalizeTagName(tag.name);
    if (!tagsByName.has(name) || rules.tagIds.includes(tag.id)) tagsByName.set(name, tag);
  }
  const tagOptions = [...tagsByName.values()].sort((left, right) =>
    left.name.localeCompare(right.name),
  );
  const hasTagField = tagOptions.length > 0 || rules.tagIds.length > 0 || !!tagError;

  function changeTags(tagIds: string[]) {
    const tagNames = tagOptions.filter(({ id }) => tagIds.includes(id)).map(({ name }) => name);
    onChange({ tagIds, tagNames });
  }

  return (
    <>
      <MultipleChoiceChips
        label="Types"
        options={ITEM_TYPES.map((value) => ({ value, label: TYPE_FILTER_LABELS[value] }))}
        selectedValues={rules.types}
        disabled={disabled}
        onChange={(types) => onChange({ types })}
      />
      <MultipleChoiceChips
        label="Statuses"
        options={STATUSES.map((value) => ({ value, label: STATUS_FILTER_LABELS[value] }))}
        selectedValues={rules.statuses}
        disabled={disabled}
        onChange={(statuses) => onChange({ statuses })}
      />
      {hasTagField && (
        <View>
          <MultipleChoiceChips
            label="Tags"
            options={tagOptions.map(({ id, name, color }) => ({
              value: id,
              label: name,
              dotColor: color,
            }))}
            selectedValues={rules.tagIds}
            disabled={disabled}
            onChange={changeTags}
          />
          <FieldError message={hasLostAllTags(rules) ? LOST_TAGS_MESSAGE : tagError} />
        </View>
      )}
    </>
  );
}
