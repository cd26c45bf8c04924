import { getErrorMessage } from '../api/errorMessages';
import { showSnackbar } from '../stores/snackbar';

/** Shows the failure of `operation` in the snackbar, and resolves with whether it succeeded. */
export async function runReportingErrors(operation: Promise<unknown>): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch (error) {
    showSnackbar({ message: getErrorMessage(error) });
    return false;
  }
}
