import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessages';
import { useServices } from '../../services/ServicesContext';
import { showSnackbar } from '../../stores/snackbar';
import { useApi } from '../useApi';

export type ExportFormat = 'json' | 'csv';

const mimeTypes: Record<ExportFormat, string> = { json: 'application/json', csv: 'text/csv' };

/** Downloads the project in the format given to `mutate`, and offers the file to other apps. */
export function useExport(projectId: string, projectName: string) {
  const api = useApi();
  const { attachmentOpener } = useServices();

  return useMutation({
    mutationFn: (format: ExportFormat) =>
      attachmentOpener.openFile(
        api.getDownloadSource(`/projects/{id}/export.${format}`, { path: { id: projectId } }),
        `${projectName}.${format}`,
        mimeTypes[format],
      ),
    onError: (error) =>
      showSnackbar({ message: `The export didn’t download. ${getErrorMessage(error)}` }),
  });
}
