import { FlashList } from '@shopify/flash-list';
import { memo } from 'react';

import type { SearchSection } from '../../api/schema.gen';
import { useProjects } from '../../hooks/projects/useProjects';
import { useSearch, type SearchParameters } from '../../hooks/search/useSearch';
import {
  SEARCH_SECTION_TITLES,
  type ResultGroup,
  type SearchResult,
} from '../../utils/search/searchResults';
import {
  Banner,
  EmptyState,
  SectionHeader,
  SkeletonRows,
  TextButton,
  type LabeledAction,
} from '../ui';
import { SearchResultRow } from './SearchResultRow';

/** A row without `result` is its group's header. */
interface Row {
  group: ResultGroup;
  result?: SearchResult;
}

interface SearchResultListProps extends SearchParameters {
  onChangeSection: (section: SearchSection | undefined) => void;
  onSearchEverywhere: () => void;
}

/** Memoized, so that a keystroke renders no list until the debounced query changes. */
export const SearchResultList = memo(function SearchResultList({
  onChangeSection,
  onSearchEverywhere,
  ...parameters
}: SearchResultListProps) {
  const { projects } = useProjects();
  const search = useSearch(parameters);
  const { terms, groups, isOnline, isFromCache, isSearching, fetchNextPage, refreshData } = search;

  const showAllResults = { label: 'All results', onPress: () => onChangeSection(undefined) };

  function getNoMatchAction(): LabeledAction | undefined {
    if (parameters.section) return showAllResults;
    if (parameters.projectId) return { label: 'Search all projects', onPress: onSearchEverywhere };
    return undefined;
  }

  function getHeaderAction({ section, hasMore }: ResultGroup): LabeledAction | undefined {
    if (parameters.section) return showAllResults;
    return hasMore ? { label: 'See all', onPress: () => onChangeSection(section) } : undefined;
  }

  function renderRow({ item: { group, result } }: { item: Row }) {
    const { section } = group;
    if (!result) {
      const action = getHeaderAction(group);
      const count = action ? undefined : group.results.length;
      return (
        <SectionHeader title={SEARCH_SECTION_TITLES[section]} detail={count} action={action} />
      );
    }
    const namesProject = section !== 'projects' && !parameters.projectId;
    const project = namesProject ? projects.find(({ id }) => id === result.projectId) : undefined;
    return <SearchResultRow section={section} result={result} terms={terms} project={project} />;
  }

  function renderContent() {
    if (terms.length === 0) {
      return (
        <EmptyState
          drawing="search"
          title="Find anything"
          message="Search projects, Taks, comments and quick notes."
        />
      );
    }
    if (groups.length === 0 && isSearching) return <SkeletonRows rowCount={4} />;
    if (groups.length === 0) {
      return (
        <EmptyState
          drawing="search"
          title="No matches"
          message="Try fewer words, or part of a word."
          action={getNoMatchAction()}
        />
      );
    }
    return (
      <FlashList<Row>
        key={JSON.stringify(parameters)}
        data={groups.flatMap((group) => [
          { group },
          ...group.results.map((result) => ({ group, result })),
        ])}
        renderItem={renderRow}
        keyExtractor={({ group, result }) => result?.id ?? group.section}
        getItemType={({ result }) => (result ? 'result' : 'header')}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        // FlashList reports the end again on each render, which would repeat a failed request.
        onEndReached={search.hasNextPageFailed ? undefined : fetchNextPage}
        ListFooterComponent={
          search.isFetchingNextPage || search.hasNextPageFailed ? (
            <TextButton
              label="Show more"
              loading={search.isFetchingNextPage}
              onPress={fetchNextPage}
            />
          ) : null
        }
      />
    );
  }

  return (
    <>
      {isFromCache && (
        <Banner
          icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
          message={`${isOnline ? 'Can’t reach Tercet' : 'You’re offline'}. Searching this phone only.`}
          action={isOnline ? { label: 'Retry', onPress: () => refreshData() } : undefined}
        />
      )}
      {renderContent()}
    </>
  );
});
