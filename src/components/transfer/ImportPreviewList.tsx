import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import type { ImportPreview, ImportProblem, ImportSample } from '../../api/schema.gen';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { createThemedStyles, spacing, type ColorName } from '../../theme';
import { formatSchedule } from '../../utils/dates';
import {
  countImportedItems,
  describeProblem,
  formatImportCount,
  IMPORT_FORMAT_LABELS,
  summarizePreview,
} from '../../utils/transfer/importLabels';
import { ITEM_TYPE_ICONS } from '../items/itemIcons';
import { ListRow, SectionHeader, Text } from '../ui';

type Row =
  | { kind: 'header'; title: string; color?: ColorName; detail?: string | number }
  | { kind: 'skipped' | 'adjusted'; problem: ImportProblem }
  | { kind: 'sample'; sample: ImportSample };

function buildRows({ skippedRows, adjustedRows, samples, ...counts }: ImportPreview): Row[] {
  const itemCount = counts.taskCount + counts.eventCount + counts.noteCount;
  const sections: [Row, ...Row[]][] = [
    [
      { kind: 'header', title: 'Won’t be imported', color: 'danger', detail: skippedRows.length },
      ...skippedRows.map((problem): Row => ({ kind: 'skipped', problem })),
    ],
    [
      {
        kind: 'header',
        title: 'Will be kept in Details',
        color: 'warning',
        detail: adjustedRows.length,
      },
      ...adjustedRows.map((problem): Row => ({ kind: 'adjusted', problem })),
    ],
    [
      {
        kind: 'header',
        title: 'Will be created',
        detail: itemCount > samples.length ? `First ${samples.length}` : itemCount,
      },
      ...samples.map((sample): Row => ({ kind: 'sample', sample })),
    ],
  ];
  return sections.filter((section) => section.length > 1).flat();
}

function SampleRow({ sample }: { sample: ImportSample }) {
  const dateContext = useDateContext();
  const icon = sample.isDone
    ? ({ name: 'checkmark-circle', color: 'success' } as const)
    : ITEM_TYPE_ICONS[sample.type];
  const schedule = {
    type: 'task',
    dueAt: sample.date ?? null,
    startAt: null,
    endAt: null,
    allDay: sample.allDay,
  } as const;

  return (
    <ListRow
      icon={icon.name}
      iconColor={icon.color}
      title={sample.title}
      subtitle={formatSchedule(schedule, dateContext) ?? undefined}
    />
  );
}

function renderRow({ item: row }: { item: Row }) {
  if (row.kind === 'header')
    return <SectionHeader title={row.title} color={row.color} detail={row.detail} />;
  if (row.kind === 'sample') return <SampleRow sample={row.sample} />;
  return (
    <ListRow
      icon={row.kind === 'skipped' ? 'close-circle-outline' : 'information-circle-outline'}
      iconColor={row.kind === 'skipped' ? 'danger' : 'warning'}
      title={row.problem.title || 'Untitled'}
      subtitle={`Row ${row.problem.row} · ${describeProblem(row.problem)}`}
    />
  );
}

export function ImportPreviewList({ preview }: { preview: ImportPreview }) {
  const styles = useStyles();
  const itemCount = countImportedItems(preview);

  return (
    <FlashList
      data={buildRows(preview)}
      renderItem={renderRow}
      getItemType={(row) => row.kind}
      ListHeaderComponent={
        <View style={styles.summary}>
          <Text variant="metadata" color="textSecondary">
            {IMPORT_FORMAT_LABELS[preview.format]}
          </Text>
          <Text role="heading" variant="headline">
            {itemCount > 0
              ? `${formatImportCount(itemCount, preview.quickNoteCount)} to add`
              : 'Nothing to import'}
          </Text>
          <Text color="textSecondary">
            {itemCount > 0 ? summarizePreview(preview) : 'No row in this file can become a Tak.'}
          </Text>
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  summary: { gap: spacing.xs, padding: spacing.gutter, backgroundColor: colors.surface },
}));
