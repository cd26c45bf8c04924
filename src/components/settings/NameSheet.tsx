import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useUpdateProfile } from '../../hooks/settings/useAccountMutations';
import { nameFormSchema } from '../../utils/accounts/accountSchemas';
import { nameInputProps } from '../auth/inputProps';
import { Button, FormTextField, RequestError, Sheet } from '../ui';

export function NameSheet({ onClose }: { onClose: () => void }) {
  const { displayName } = useCurrentUser();
  const update = useUpdateProfile();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName },
  });
  const submitForm = handleSubmit((values) => update.mutate(values, { onSuccess: onClose }));

  return (
    <Sheet padded title="Change your name" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        hint="Shown to the people in your projects."
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
        {...nameInputProps}
      />
      <RequestError error={update.error} />
      <Button label="Save" loading={update.isPending} onPress={submitForm} />
    </Sheet>
  );
}
