import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Item, Project } from '../../api/schema.gen';
import type { Local } from '../../offline/types';
import { coverColors, sizes, type ColorName } from '../../theme';
import type { DayKey } from '../../utils/dates';
import { PullToRefresh, SectionHeader, type LabeledAction } from '../ui';
import { ItemRow } from './ItemRow';

export interface ItemSection {
  key: string;
  /** Omit for a section without a header. */
  title?: string;
  color?: ColorName;
  detail?: string | number;
  action?: LabeledAction;
  items: readonly Local<Item>[];
  /** The day that the header names, which rows then leave out. */
  impliedDay?: DayKey;
  footer?: ReactElement;
}

export type ItemListRow = { key: string; section: ItemSection } & (
  | { kind: 'header'; title: string }
  | { kind: 'item'; item: Local<Item> }
  | { kind: 'footer'; footer: ReactElement }
);

function flattenSections(sections: readonly ItemSection[]): ItemListRow[] {
  const rows: ItemListRow[] = [];
  for (const section of sections) {
    const { key, title, items, footer } = section;
    if (title) rows.push({ kind: 'header', key: `${key}/header`, section, title });
    // An event of several days can appear in several sections.
    for (const item of items) rows.push({ kind: 'item', key: `${key}/${item.id}`, section, item });
    if (footer) rows.push({ kind: 'footer', key: `${key}/footer`, section, footer });
  }
  return rows;
}

const getRowKey = (row: ItemListRow) => row.key;
const getRowKind = (row: ItemListRow) => row.kind;

// Anchoring would follow a row that moves to another section, and hide a row added at the top.
const NO_SCROLL_ANCHORING = { disabled: true };

interface ItemSectionListProps extends Omit<
  FlashListProps<ItemListRow>,
  'data' | 'renderItem' | 'onRefresh'
> {
  sections: readonly ItemSection[];
  /** Set for a list that spans projects, whose rows name their project. */
  projects?: readonly Project[];
  onRefresh?: () => Promise<unknown>;
  ref?: Ref<FlashListRef<ItemListRow>>;
}

export function ItemSectionList({
  sections,
  projects,
  onRefresh,
  ...listProps
}: ItemSectionListProps) {
  const rows = useMemo(() => flattenSections(sections), [sections]);

  const renderRow = useCallback(
    ({ item: row }: { item: ItemListRow }) => {
      const { color, detail, action, impliedDay } = row.section;
      switch (row.kind) {
        case 'header':
          return <SectionHeader title={row.title} color={color} detail={detail} action={action} />;
        case 'item': {
          // Passing the project itself would render the row whenever the project's counts change.
          const project = projects?.find(({ id }) => id === row.item.projectId);
          return (
            <ItemRow
              item={row.item}
              projectName={project?.name}
              projectColor={project && coverColors[project.cover.color]}
              impliedDay={impliedDay}
            />
          );
        }
        case 'footer':
          return row.footer;
      }
    },
    [projects],
  );

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowKind}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: sizes.floatingButtonClearance } });
