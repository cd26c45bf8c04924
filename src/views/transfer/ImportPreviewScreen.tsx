import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DateOrder } from '../../api/schema.gen';
import { ImportPreviewList } from '../../components/transfer/ImportPreviewList';
import {
  Button,
  EmptyState,
  ErrorState,
  FieldError,
  FooterBar,
  Header,
  Screen,
  SkeletonRows,
} from '../../components/ui';
import { useImport } from '../../hooks/transfer/useImport';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import {
  countImportedItems,
  formatImportCount,
  getImportErrorMessage,
  isFileError,
} from '../../utils/transfer/importLabels';

export function ImportPreviewScreen({ navigation, route }: ScreenProps<'ImportPreview'>) {
  const { projectId, file } = route.params;
  const [dateOrder, setDateOrder] = useState<DateOrder>();
  const { previewQuery, importMutation } = useImport(projectId, file, dateOrder);
  const { data: preview, error } = previewQuery;
  const chooseAnotherFile = { label: 'Choose another file', onPress: () => navigation.goBack() };

  function importFile() {
    importMutation.mutate(undefined, {
      onSuccess: () => navigation.popTo('Project', { projectId }),
    });
  }

  function renderContent() {
    if (isFileError(error)) {
      return (
        <EmptyState
          drawing="error"
          title="This file can’t be imported"
          message={getImportErrorMessage(error)}
          action={chooseAnotherFile}
        />
      );
    }
    if (error)
      return (
        <ErrorState message={getImportErrorMessage(error)} onRetry={() => previewQuery.refetch()} />
      );
    if (!preview) return <SkeletonRows />;
    if (preview.ambiguousDate) {
      return (
        <EmptyState
          drawing="calendar"
          title="Which comes first, day or month?"
          message={`This file has dates such as ${preview.ambiguousDate}, which can be read both ways.`}
        >
          <View style={styles.choices}>
            <Button
              variant="secondary"
              label="Day first (31/12)"
              onPress={() => setDateOrder('day_first')}
            />
            <Button
              variant="secondary"
              label="Month first (12/31)"
              onPress={() => setDateOrder('month_first')}
            />
          </View>
        </EmptyState>
      );
    }

    const itemCount = countImportedItems(preview);
    return (
      <>
        <ImportPreviewList preview={preview} />
        <FooterBar>
          {importMutation.error && (
            <FieldError message={getImportErrorMessage(importMutation.error)} />
          )}
          {itemCount > 0 ? (
            <Button
              label={`Import ${formatImportCount(itemCount, preview.quickNoteCount)}`}
              loading={importMutation.isPending}
              onPress={importFile}
            />
          ) : (
            <Button {...chooseAnotherFile} />
          )}
        </FooterBar>
      </>
    );
  }

  return (
    <Screen>
      <Header title="Import" subtitle={file.fileName} />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  choices: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.lg },
});
