import { StyleSheet, View } from 'react-native';

import type { Filter } from '../../api/schema.gen';
import { useFilterForm } from '../../hooks/filters/useFilterForm';
import { useFilterTags } from '../../hooks/filters/useFilterTags';
import { useProjects } from '../../hooks/projects/useProjects';
import { useAccount } from '../../hooks/useAccount';
import { spacing } from '../../theme';
import { createFilterCriteria } from '../../utils/filters/filterCriteria';
import { SyncBanner } from '../sync/SyncBanner';
import { Banner, EditorHeader, FormScroll, FormTextField, ListRow, SwitchRow } from '../ui';
import { FilterRuleFields } from './FilterRuleFields';
import { FilterScopeField } from './FilterScopeField';
import { MatchCountBanner } from './MatchCountBanner';
import { MissingFilterState } from './MissingFilterState';

interface FilterFormProps {
  /** Null for a filter across projects. */
  projectId: string | null;
  /** The filter as it was when the editor opened. */
  filter: Filter | undefined;
  isFilterMissing: boolean;
}

export function FilterForm({ projectId, filter, isFilterMissing }: FilterFormProps) {
  const { userId } = useAccount();
  const project = useProjects().projects.find(({ id }) => id === projectId);
  const tags = useFilterTags(projectId);
  const form = useFilterForm(projectId, filter, isFilterMissing);
  const { control, values, tagError, isSaving, changeValues, saveFilter, requestDeletion } = form;
  const isReadOnly = filter?.canEdit === false;
  const isRemovedRemotely = isFilterMissing && !form.isDeleting;

  if (isRemovedRemotely && (!form.isDirty || isReadOnly)) return <MissingFilterState />;

  return (
    <>
      <EditorHeader
        title={filter ? 'Edit filter' : 'New filter'}
        isSaving={isSaving}
        onSave={saveFilter}
      />
      <MatchCountBanner
        projectId={projectId}
        criteria={createFilterCriteria(values, userId, tags)}
      />
      <SyncBanner />
      {isRemovedRemotely && (
        <Banner
          icon="alert-circle-outline"
          message="This filter is gone. Save keeps your version as a new filter."
        />
      )}
      {isReadOnly && (
        <Banner
          icon="lock-closed-outline"
          message="You can use this filter and make it your default, but not change it."
        />
      )}
      <FormScroll padded={false}>
        <View style={styles.fields}>
          <FormTextField
            control={control}
            name="name"
            label="Name"
            placeholder="Venue tasks"
            returnKeyType="done"
            readOnly={isReadOnly}
          />
          <FilterRuleFields
            rules={values}
            tags={tags}
            tagError={tagError}
            disabled={isReadOnly}
            onChange={changeValues}
          />
        </View>
        <SwitchRow
          label="Assigned to me"
          icon="person-outline"
          checked={values.assignedToMe}
          disabled={isReadOnly}
          onChange={(assignedToMe) => changeValues({ assignedToMe })}
        />
        <SwitchRow
          label="My default filter"
          subtitle="Focus applies it across all your projects."
          icon="star-outline"
          checked={values.isDefault}
          onChange={(isDefault) => changeValues({ isDefault })}
        />
        <FilterScopeField
          project={project}
          scope={values.scope}
          disabled={isReadOnly}
          onChange={(scope) => changeValues({ scope })}
        />
        {filter?.canEdit && !isRemovedRemotely && (
          <ListRow
            title="Delete filter"
            icon="trash-outline"
            color="danger"
            divider={false}
            trailing={null}
            onPress={() => requestDeletion(filter)}
          />
        )}
      </FormScroll>
    </>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.gutter, paddingBottom: spacing.sm, gap: spacing.md },
});
