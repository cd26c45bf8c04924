import { setStringAsync } from 'expo-clipboard';

import { showSnackbar } from '../stores/snackbar';
import { runReportingErrors } from './runReportingErrors';

/** Puts `text` on the clipboard, and shows the outcome in the snackbar. */
export async function copyText(text: string): Promise<void> {
  if (await runReportingErrors(setStringAsync(text))) showSnackbar({ message: 'Text copied' });
}
