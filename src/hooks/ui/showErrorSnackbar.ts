import { getErrorMessage } from '../../api/errorMessages';
import { showSnackbar } from '../../stores/snackbar';

/** Reports a failed action that has no form to show the error in. */
export function showErrorSnackbar(error: unknown): void {
  showSnackbar({ message: getErrorMessage(error) });
}
