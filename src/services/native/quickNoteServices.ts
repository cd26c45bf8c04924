import { File, Paths } from 'expo-file-system';
import { Share } from 'react-native';

import type { QuickNoteServices } from '../quickNoteServices';
import { attachmentOpener } from './attachmentOpener';
import { HtmlWebView } from './HtmlWebView';

export const nativeQuickNoteServices: QuickNoteServices = {
  HtmlView: HtmlWebView,

  // expo-sharing accepts only local files.
  async shareLink(url, title) {
    await Share.share({ message: url, title }, { subject: title, dialogTitle: title });
  },

  async shareHtmlFile(fileName, html) {
    const file = new File(Paths.cache, 'quick-note.html');
    file.create({ overwrite: true });
    try {
      file.write(html);
      await attachmentOpener.openFile({ uri: file.uri }, fileName, 'text/html');
    } finally {
      file.delete();
    }
  },
};
