import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { getErrorMessage } from '../../api/errorMessages';
import { createRequiredTextSchema } from '../../utils/validation';
import { Button, FormTextField, Sheet } from '../ui';

const folderSchema = z.object({
  name: createRequiredTextSchema(200, 'Enter a name.').refine(
    (name) => !/[/\\]/.test(name),
    'A folder name can’t contain a slash.',
  ),
});

interface NewFolderSheetProps {
  defaultName: string;
  onCreate: (name: string) => Promise<void>;
  onClose: () => void;
}

export function NewFolderSheet({ defaultName, onCreate, onClose }: NewFolderSheetProps) {
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(folderSchema),
    defaultValues: { name: defaultName },
  });
  const submit = handleSubmit(({ name }) =>
    onCreate(name).then(onClose, (error) => setError('name', { message: getErrorMessage(error) })),
  );

  return (
    <Sheet padded title="New folder" hasUnsavedChanges={formState.isDirty} onClose={onClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Button label="Create folder" loading={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
