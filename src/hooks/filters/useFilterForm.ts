import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { Filter } from '../../api/schema.gen';
import type { FilterFields } from '../../offline/mutations/filters';
import { confirmAction } from '../../stores/confirmation';
import { selectProjectFilter } from '../../stores/selectedFilters';
import { createFilterPatch, filterSchema, NEW_FILTER } from '../../utils/filters/filterForm';
import { runReportingErrors } from '../../utils/runReportingErrors';
import { useUnsavedChangesGuard } from '../ui/useUnsavedChangesGuard';
import { useFilterMutations } from './useFilterMutations';

/**
 * Edits `filter`, or creates one in `projectId` without it or once it is missing. Saving or deleting
 * leaves the screen.
 */
export function useFilterForm(
  projectId: string | null,
  filter: Filter | undefined,
  isFilterMissing: boolean,
) {
  const navigation = useNavigation();
  const { createFilter, updateFilter, deleteFilter } = useFilterMutations();
  const [initialValues] = useState<FilterFields>(filter ?? NEW_FILTER);
  const { control, formState, handleSubmit, setValues } = useForm({
    resolver: zodResolver(filterSchema),
    defaultValues: initialValues,
  });
  const values = { ...initialValues, ...useWatch({ control }) };
  const [isDeleting, setIsDeleting] = useState(false);
  const allowLeaving = useUnsavedChangesGuard(formState.isDirty);

  async function leaveAfter(write: Promise<void>) {
    if (!(await runReportingErrors(write))) return;
    allowLeaving();
    navigation.goBack();
  }

  async function writeFields(fields: FilterFields) {
    if (filter && !isFilterMissing) {
      await updateFilter(filter, createFilterPatch(initialValues, fields));
      return;
    }
    const filterId = await createFilter(projectId, fields);
    if (projectId) selectProjectFilter(projectId, filterId);
  }

  async function requestDeletion(target: Filter) {
    const isConfirmed = await confirmAction({
      title: `Delete “${target.name}”?`,
      message: `${target.scope === 'project' ? 'Everyone in the project loses this filter. ' : ''}No Taks are deleted.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    setIsDeleting(isConfirmed);
    if (isConfirmed) await leaveAfter(deleteFilter(target));
  }

  return {
    control,
    values,
    tagError: formState.errors.tagIds?.message,
    isDirty: formState.isDirty,
    isDeleting,
    isSaving: formState.isSubmitting,
    changeValues: (changes: Partial<FilterFields>) => setValues(changes, { shouldDirty: true }),
    saveFilter: handleSubmit((fields) => leaveAfter(writeFields(fields))),
    requestDeletion,
  };
}
