import { StackActions, useNavigation } from '@react-navigation/native';

import { useLocalItems } from '../../hooks/items/useLocalItems';
import { useProject } from '../../hooks/projects/useProject';
import { useAccount } from '../../hooks/useAccount';
import type { Draft } from '../../offline/DraftStore';
import { confirmDiscard } from '../../stores/confirmation';
import { ChangeCard } from './ChangeCard';

export function DraftCard({ draft }: { draft: Draft }) {
  const navigation = useNavigation();
  const { drafts } = useAccount();
  const { key, projectId = '', itemId, route } = draft;
  const { project } = useProject(projectId);
  const { itemsById } = useLocalItems();
  const hasTarget = project !== undefined && (!itemId || itemsById.has(itemId));

  const continueAction = route && {
    label: 'Continue',
    onPress: () => navigation.dispatch(StackActions.push(route.name, route.params)),
  };

  async function discardDraft() {
    if (await confirmDiscard()) drafts.remove(key);
  }

  return (
    <ChangeCard
      icon={{ name: 'create-outline', color: 'textSecondary' }}
      summary={draft.summary}
      projectName={project?.name}
      changedAt={draft.editedAt}
      copyableText={draft.typedText}
      action={hasTarget ? continueAction : undefined}
      onDiscard={discardDraft}
    />
  );
}
