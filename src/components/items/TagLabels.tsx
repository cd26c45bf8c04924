import { useTags } from '../../hooks/tags/useTags';
import { formatCount } from '../../utils/text';
import { MetadataLabel } from './MetadataLabel';

const MAX_VISIBLE_TAGS = 2;

export function TagLabels({ projectId, tagIds }: { projectId: string; tagIds: string[] }) {
  const tags = useTags(projectId).tags.filter(({ id }) => tagIds.includes(id));
  const hiddenCount = tags.length - MAX_VISIBLE_TAGS;
  return (
    <>
      {tags.slice(0, MAX_VISIBLE_TAGS).map((tag) => (
        <MetadataLabel key={tag.id} dotColor={tag.color} text={tag.name} />
      ))}
      {hiddenCount > 0 && (
        <MetadataLabel text={`+${hiddenCount}`} label={formatCount(hiddenCount, 'more tag')} />
      )}
    </>
  );
}
