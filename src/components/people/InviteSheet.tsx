import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Project } from '../../api/schema.gen';
import { useInvitePeople } from '../../hooks/invitations/useProjectInvitations';
import { useIsUnsynced } from '../../hooks/sync/useIsUnsynced';
import { inviteFormSchema } from '../../utils/people/inviteForm';
import { visibilityOptions } from '../../utils/projects/visibility';
import { emailInputProps } from '../auth/inputProps';
import { Button, FieldError, FormTextField, RequestError, Sheet, Text } from '../ui';

export function InviteSheet({ project, onClose }: { project: Project; onClose: () => void }) {
  const invitePeople = useInvitePeople(project.id);
  const isUnsynced = useIsUnsynced(project.id);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { emails: '' },
  });
  const submitForm = handleSubmit(({ emails }) =>
    invitePeople.mutate(emails, { onSuccess: onClose }),
  );

  return (
    <Sheet padded title="Invite people" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <Text variant="secondary" color="textSecondary">
        They get an email with the project’s name.{' '}
        {visibilityOptions[project.visibility].explanation}
      </Text>
      <FormTextField
        control={control}
        name="emails"
        label="Email addresses"
        placeholder="luis@example.com, marta@example.com"
        hint="Separate addresses with a space or a comma."
        autoFocus
        multiline
        {...emailInputProps}
        autoComplete="off"
      />
      <RequestError error={invitePeople.error} />
      {isUnsynced && <FieldError message="You can invite people once this project has synced." />}
      <Button
        label="Send invitations"
        loading={invitePeople.isPending}
        disabled={isUnsynced}
        onPress={submitForm}
      />
    </Sheet>
  );
}
