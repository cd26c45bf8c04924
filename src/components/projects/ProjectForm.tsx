import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';

import { showErrorSnackbar } from '../../hooks/ui/showErrorSnackbar';
import { useUnsavedChangesGuard } from '../../hooks/ui/useUnsavedChangesGuard';
import { projectFormSchema, type ProjectFormValues } from '../../utils/projects/projectForm';
import { EditorHeader, FormScroll, FormTextField, Screen } from '../ui';
import { CoverPicker } from './CoverPicker';
import { VisibilityPicker } from './VisibilityPicker';

export interface ProjectSubmission {
  values: ProjectFormValues;
  /** The values when the form opened; later changes to the project do not alter them. */
  initialValues: ProjectFormValues;
  /** Must be called before navigating away from a saved form. */
  allowLeaving: () => void;
}

interface ProjectFormProps {
  title: string;
  defaultValues: ProjectFormValues;
  onSubmit: (submission: ProjectSubmission) => Promise<void>;
}

export function ProjectForm({ title, defaultValues, onSubmit }: ProjectFormProps) {
  const [initialValues] = useState(defaultValues);
  const { control, handleSubmit, setFocus, formState } = useForm({
    resolver: zodResolver(projectFormSchema),
    defaultValues: initialValues,
  });
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);
  const submitForm = handleSubmit((values) =>
    onSubmit({ values, initialValues, allowLeaving }).catch(showErrorSnackbar),
  );

  return (
    <Screen>
      <EditorHeader title={title} isSaving={formState.isSubmitting} onSave={submitForm} />
      <FormScroll>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="What are you planning?"
          autoFocus={!initialValues.name}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('description')}
        />
        <FormTextField
          control={control}
          name="description"
          label="Description"
          placeholder="Optional"
          multiline
        />
        <Controller
          control={control}
          name="visibility"
          render={({ field }) => (
            <VisibilityPicker visibility={field.value} onChange={field.onChange} />
          )}
        />
        <Controller
          control={control}
          name="cover"
          render={({ field }) => <CoverPicker cover={field.value} onChange={field.onChange} />}
        />
      </FormScroll>
    </Screen>
  );
}
