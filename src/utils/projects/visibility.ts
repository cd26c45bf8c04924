import type { Project } from '../../api/schema.gen';
import { formatCount } from '../text';

export const visibilityOptions = {
  private: {
    label: 'Private',
    icon: 'lock-closed',
    explanation:
      'Contributors see only the Taks they created or are assigned to. The owner sees everything.',
  },
  transparent: {
    label: 'Transparent',
    icon: 'eye',
    explanation: 'Every contributor sees every Tak.',
  },
} as const;

/** "Private · 4 people". */
export function describeAudience({ visibility, memberCount }: Project): string {
  return `${visibilityOptions[visibility].label} · ${formatCount(memberCount, 'person', 'people')}`;
}

/** `revealedItemCount` is null when the server could not be asked. */
export function describeTransparencySwitch(revealedItemCount: number | null): string {
  if (revealedItemCount === null) {
    return 'Every contributor will see every Tak, including those hidden from them now.';
  }
  if (revealedItemCount === 0) {
    return 'Nothing is hidden from anyone now. From now on, every contributor will see every Tak.';
  }
  return `This reveals ${formatCount(revealedItemCount, 'Tak')} that some contributors can’t see now.`;
}
