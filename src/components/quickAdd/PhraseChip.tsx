import { useDateContext } from '../../hooks/dates/useDateContext';
import type { QuickAdd } from '../../hooks/quickAdd/useQuickAdd';
import { formatRelativeDay, formatSchedule, getItemDays } from '../../utils/dates';
import { formatRecurrence } from '../../utils/items/recurrence';
import type { RecognizedPhrase } from '../../utils/quickAdd/parseQuickAdd';
import { Avatar, Chip } from '../ui';

interface PhraseChipProps {
  phrase: RecognizedPhrase;
  quickAdd: QuickAdd;
}

/** Shows what a phrase was read as. A tap turns it back into words of the title. */
export function PhraseChip({ phrase, quickAdd }: PhraseChipProps) {
  const dateContext = useDateContext();
  const { itemFields, members, tags, dismissPhrase } = quickAdd;
  const member = members.find(({ id }) => id === phrase.targetId);
  const tag = tags.find(({ id }) => id === phrase.targetId);

  function getAppearance() {
    if (tag) return { label: tag.name, dotColor: tag.color };
    if (member) {
      const user = { id: member.id, displayName: member.name };
      return { label: member.aliases[0], leading: <Avatar user={user} size={20} /> };
    }
    if (phrase.kind === 'repeat' && itemFields.recurrence) {
      return { label: formatRecurrence(itemFields.recurrence), icon: 'repeat' as const };
    }
    const firstDay = getItemDays(itemFields, dateContext.timeZone)?.firstDay;
    if (phrase.kind === 'day' && firstDay) {
      return { label: formatRelativeDay(firstDay, dateContext) };
    }
    const impliedDay = phrase.kind === 'time' ? firstDay : undefined;
    return { label: formatSchedule(itemFields, dateContext, impliedDay) ?? '' };
  }

  const appearance = getAppearance();
  return (
    <Chip
      {...appearance}
      trailingIcon="close"
      aria-label={`Remove ${appearance.label}`}
      accessibilityHint={`Keeps “${phrase.text}” in the title`}
      onPress={() => dismissPhrase(phrase.text)}
    />
  );
}
