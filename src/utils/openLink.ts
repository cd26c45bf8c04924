import { Linking } from 'react-native';

import { showSnackbar } from '../stores/snackbar';

/** Opens `url` in another app. The caller checks its scheme. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => showSnackbar({ message: 'No app can open that link.' }));
}
