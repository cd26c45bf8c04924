import { getErrorMessage } from '../../api/errorMessages';
import { OwnedProjectCard } from '../../components/settings/OwnedProjectCard';
import { SyncBanner } from '../../components/sync/SyncBanner';
import {
  Button,
  confirmAction,
  ErrorState,
  FormScroll,
  Header,
  RequestError,
  Screen,
  SkeletonRows,
  Text,
} from '../../components/ui';
import { useProjects } from '../../hooks/projects/useProjects';
import { useDeleteAccount, useUnsavedCount } from '../../hooks/settings/useAccountMutations';
import { formatCount } from '../../utils/text';

export function DeleteAccountScreen() {
  const { projects, isLoading, error, refreshData } = useProjects();
  const deletion = useDeleteAccount();
  const unsavedCount = useUnsavedCount();
  const ownedProjects = projects.filter(({ role }) => role === 'owner');

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account for good?',
      message:
        unsavedCount > 0
          ? `This can’t be undone, and ${formatCount(unsavedCount, 'unsynced change')} will be lost.`
          : 'This can’t be undone.',
      confirmLabel: 'Delete account',
      destructive: true,
    });
    // A refusal can mean that a project was handed to this user in the meantime.
    if (isConfirmed) deletion.mutate(undefined, { onError: refreshData });
  }

  return (
    <Screen>
      <Header title="Delete account" />
      <SyncBanner />
      <FormScroll>
        <Text color="textSecondary">
          You’ll leave every project. Your reminders, filters, integrations and deleted projects are
          erased. Taks and comments that you added stay, shown as “Former member”.
        </Text>
        {isLoading && <SkeletonRows rowCount={2} />}
        {error && <ErrorState inline message={getErrorMessage(error)} onRetry={refreshData} />}
        {ownedProjects.length > 0 && (
          <Text role="heading" variant="title">
            First, transfer or delete the{' '}
            {ownedProjects.length === 1 ? 'project' : formatCount(ownedProjects.length, 'project')}{' '}
            that you own
          </Text>
        )}
        {ownedProjects.map((project) => (
          <OwnedProjectCard key={project.id} project={project} />
        ))}
        <RequestError error={deletion.error} />
        <Button
          label="Delete my account"
          variant="danger"
          loading={deletion.isPending}
          disabled={isLoading || !!error || ownedProjects.length > 0}
          onPress={confirmDeletion}
        />
      </FormScroll>
    </Screen>
  );
}
