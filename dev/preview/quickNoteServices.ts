import { setStringAsync } from 'expo-clipboard';

import type { QuickNoteServices } from '../../src/services/quickNoteServices';
import { showSnackbar } from '../../src/stores/snackbar';
import { HtmlFrame } from './HtmlFrame';

export const previewQuickNoteServices: QuickNoteServices = {
  HtmlView: HtmlFrame,

  async shareLink(url) {
    await setStringAsync(url);
    showSnackbar({ message: 'Link copied. A phone opens its share sheet here.' });
  },

  async shareHtmlFile(fileName, html) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
