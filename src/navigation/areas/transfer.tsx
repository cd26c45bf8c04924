import type { PickedFile } from '../../services/itemServices';
import { ImportExportScreen } from '../../views/transfer/ImportExportScreen';
import { ImportPreviewScreen } from '../../views/transfer/ImportPreviewScreen';
import { Stack } from '../Stack';

export type TransferRoutes = {
  ImportExport: { projectId: string };
  ImportPreview: { projectId: string; file: PickedFile };
};

export const transferScreens = (
  <>
    <Stack.Screen name="ImportExport" component={ImportExportScreen} />
    <Stack.Screen name="ImportPreview" component={ImportPreviewScreen} />
  </>
);

export const transferLinks = { ImportExport: 'projects/:projectId/import-export' };
