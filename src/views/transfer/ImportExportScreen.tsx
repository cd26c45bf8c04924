import { ScrollView } from 'react-native';

import { SyncBanner } from '../../components/sync/SyncBanner';
import { CalendarFeedRows } from '../../components/transfer/CalendarFeedRows';
import {
  Header,
  ListRow,
  Screen,
  SectionHeader,
  showSnackbar,
  Spinner,
  type IconName,
} from '../../components/ui';
import { useProject } from '../../hooks/projects/useProject';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { useExport, type ExportFormat } from '../../hooks/transfer/useExport';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { runReportingErrors } from '../../utils/runReportingErrors';

const OFFLINE_REASON = 'Needs a connection.';

const exportOptions: { format: ExportFormat; icon: IconName; title: string; subtitle: string }[] = [
  {
    format: 'json',
    icon: 'archive-outline',
    title: 'Tercet file (JSON)',
    subtitle:
      'The Taks, comments, reminders and quick notes that you see. Attachments aren’t included. A file over 20\u00A0MB or 20,000 Taks can’t be imported back.',
  },
  {
    format: 'csv',
    icon: 'grid-outline',
    title: 'Spreadsheet (CSV)',
    subtitle:
      'One row for each Tak. Attachments, comments, reminders and quick notes aren’t included.',
  },
];

export function ImportExportScreen({ navigation, route }: ScreenProps<'ImportExport'>) {
  const { projectId } = route.params;
  const { project } = useProject(projectId);
  const { attachmentPicker } = useServices();
  const isOnline = useIsOnline();
  const exportMutation = useExport(projectId, project?.name ?? 'Project');

  async function pickFile() {
    const [file, ...otherFiles] = await attachmentPicker.pickFiles();
    if (otherFiles.length > 0) showSnackbar({ message: 'Choose one file at a time.' });
    else if (file) navigation.navigate('ImportPreview', { projectId, file });
  }

  return (
    <Screen insetBottom>
      <Header title="Import and export" subtitle={project?.name} />
      <SyncBanner />
      <ScrollView>
        <SectionHeader title="Import" />
        <ListRow
          icon="download-outline"
          title="Choose a file"
          subtitle={
            isOnline
              ? 'From Todoist, Asana, Trello, Tercet or a spreadsheet saved as CSV. You’ll see a preview first.'
              : OFFLINE_REASON
          }
          disabled={!isOnline}
          onPress={() => runReportingErrors(pickFile())}
        />

        <SectionHeader title="Export" />
        {exportOptions.map(({ format, subtitle, ...row }) => (
          <ListRow
            key={format}
            {...row}
            subtitle={isOnline ? subtitle : OFFLINE_REASON}
            disabled={!isOnline || exportMutation.isPending}
            trailing={
              exportMutation.isPending && exportMutation.variables === format ? (
                <Spinner />
              ) : undefined
            }
            onPress={() => exportMutation.mutate(format)}
          />
        ))}

        <SectionHeader title="Calendar feed" />
        <CalendarFeedRows projectId={projectId} />
      </ScrollView>
    </Screen>
  );
}
