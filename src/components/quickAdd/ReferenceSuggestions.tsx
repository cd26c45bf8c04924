import type { QuickAdd } from '../../hooks/quickAdd/useQuickAdd';
import { useTagMutations } from '../../hooks/tags/useTagMutations';
import { getNextTagColor } from '../../theme';
import { suggestTargets, type PartialReference } from '../../utils/quickAdd/references';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { normalizeTagName } from '../../utils/tags/normalizeTagName';
import { tagNameSchema } from '../../utils/tags/tagSchema';
import { ChipStrip } from '../filters/ChipStrip';
import { Avatar, Chip, Text } from '../ui';

interface ReferenceSuggestionsProps extends Pick<QuickAdd, 'members' | 'tags'> {
  projectId: string;
  partial: PartialReference;
  onSelect: (name: string) => void;
}

/** Offers the members or tags that complete the `@` or `#` being typed. */
export function ReferenceSuggestions({
  projectId,
  partial: { trigger, query },
  members,
  tags,
  onSelect,
}: ReferenceSuggestionsProps) {
  const { createTag } = useTagMutations(projectId);

  function renderMembers() {
    const suggestions = suggestTargets(members, query);
    if (suggestions.length === 0) return <Hint text="Nobody in this project has that name." />;
    return suggestions.map(({ id, name }) => (
      <Chip
        key={id}
        label={name}
        leading={<Avatar user={{ id, displayName: name }} size={20} />}
        onPress={() => onSelect(name)}
      />
    ));
  }

  function addTag() {
    void runReportingErrors(createTag({ name: query, color: getNextTagColor(tags.length) }));
    onSelect(query);
  }

  function renderTags() {
    if (query === '' && tags.length === 0) return <Hint text="Type a name for a new tag." />;
    const isNewName =
      tagNameSchema.safeParse(query).success &&
      !tags.some(({ name }) => normalizeTagName(name) === normalizeTagName(query));
    return (
      <>
        {suggestTargets(tags, query).map(({ id, name, color }) => (
          <Chip key={id} label={name} dotColor={color} onPress={() => onSelect(name)} />
        ))}
        {isNewName && <Chip icon="add" label={`New tag “${query}”`} onPress={addTag} />}
      </>
    );
  }

  return (
    <ChipStrip role="group" aria-label="Suggestions">
      {trigger === '@' ? renderMembers() : renderTags()}
    </ChipStrip>
  );
}

function Hint({ text }: { text: string }) {
  return (
    <Text variant="secondary" color="textSecondary">
      {text}
    </Text>
  );
}
