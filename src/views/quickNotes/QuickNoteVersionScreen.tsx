import { getErrorMessage } from '../../api/errorMessages';
import { NoteEditorView } from '../../components/quickNotes/NoteEditorView';
import { NoteSkeleton } from '../../components/quickNotes/NoteSkeleton';
import { SyncBanner } from '../../components/sync/SyncBanner';
import { Button, ErrorState, FooterBar, Header, Screen, Text } from '../../components/ui';
import { useDateContext } from '../../hooks/dates/useDateContext';
import { useNoteVersion } from '../../hooks/quickNotes/useNoteVersions';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import type { ScreenProps } from '../../navigation/types';
import { showSnackbar } from '../../stores/snackbar';
import { formatDateTime } from '../../utils/dates';
import { runReportingErrors } from '../../utils/runReportingErrors';

export function QuickNoteVersionScreen({ navigation, route }: ScreenProps<'QuickNoteVersion'>) {
  const { projectId, noteId, version, savedAt } = route.params;
  const dateContext = useDateContext();
  const isOnline = useIsOnline();
  const { content, restoreVersion, isRestoring, error, refreshData } = useNoteVersion(
    noteId,
    version,
  );

  async function restoreAndReturn() {
    await restoreVersion();
    // After Back, `popTo` would replace whichever screen is on top.
    if (navigation.isFocused()) navigation.popTo('QuickNoteEditor', { projectId, noteId });
    showSnackbar({ message: 'Version restored' });
  }

  return (
    <Screen>
      <Header title="Earlier version" subtitle={formatDateTime(savedAt, dateContext)} />
      <SyncBanner />
      {error && <ErrorState message={getErrorMessage(error)} onRetry={refreshData} />}
      {!error && !content && <NoteSkeleton />}
      {content && (
        <>
          <NoteEditorView content={content} />
          <FooterBar>
            <Button
              label="Restore this version"
              disabled={!isOnline}
              loading={isRestoring}
              onPress={() => runReportingErrors(restoreAndReturn())}
            />
            <Text variant="metadata" color="textSecondary" align="center">
              {isOnline
                ? 'The current text stays in the history.'
                : 'Restoring needs a connection.'}
            </Text>
          </FooterBar>
        </>
      )}
    </Screen>
  );
}
