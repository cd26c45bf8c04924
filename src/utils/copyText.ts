import { setStringAsync } from 'expo-clipboard';

import { showSnackbar } from '../stores/snackbar';
import { runReportingErrors } from './runReportingErrors';

/** Puts `text` on the clipboard, and shows `message` or the failure in the snackbar. */
export async function copyText(text: string, message = 'Text copied'): Promise<void> {
  if (await runReportingErrors(setStringAsync(text))) showSnackbar({ message });
}
