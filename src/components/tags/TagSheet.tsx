import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';

import type { Tag } from '../../api/schema.gen';
import { useTagMutations } from '../../hooks/tags/useTagMutations';
import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { getNextTagColor, tagPalette } from '../../theme';
import { createTagSchema } from '../../utils/tags/tagSchema';
import { Button, ColorSwatches, confirmAction, FormTextField, Sheet, TextButton } from '../ui';

const colorOptions = tagPalette.map((entry) => ({ ...entry, value: entry.color as string }));

interface TagSheetProps {
  projectId: string;
  projectTags: readonly Tag[];
  /** Omit to create a tag. */
  tag?: Tag;
  onClose: () => void;
}

export function TagSheet({ projectId, projectTags, tag, onClose }: TagSheetProps) {
  const { createTag, updateTag, deleteTag } = useTagMutations(projectId);
  const existingNames = projectTags.filter(({ id }) => id !== tag?.id).map(({ name }) => name);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTagSchema(existingNames)),
    defaultValues: {
      name: tag?.name ?? '',
      color: tag?.color ?? getNextTagColor(projectTags.length),
    },
  });

  async function saveTag({ name, color }: Pick<Tag, 'name' | 'color'>) {
    if (!tag) {
      await createTag({ name, color });
    } else if (formState.isDirty) {
      await updateTag(tag.id, {
        ...(name !== tag.name && { name }),
        ...(color !== tag.color && { color }),
      });
    }
  }

  async function confirmDeletion({ id, name }: Tag) {
    const isConfirmed = await confirmAction({
      title: `Delete “${name}”?`,
      message:
        'It comes off every Tak and quick note in this project, for everyone. This can’t be undone.',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deleteTag(id).then(onClose, showErrorSnackbar);
  }

  const submit = handleSubmit((values) => saveTag(values).then(onClose, showErrorSnackbar));

  return (
    <Sheet
      padded
      title={tag ? 'Edit tag' : 'New tag'}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="none"
        autoFocus={!tag}
        returnKeyType="done"
        onSubmitEditing={() => submit()}
      />
      <Controller
        control={control}
        name="color"
        render={({ field }) => (
          <ColorSwatches
            label="Tag color"
            options={colorOptions}
            value={field.value.toUpperCase()}
            onChange={field.onChange}
          />
        )}
      />
      <Button label="Save" loading={formState.isSubmitting} onPress={submit} />
      {tag && <TextButton label="Delete tag" color="danger" onPress={() => confirmDeletion(tag)} />}
    </Sheet>
  );
}
