import { File } from 'expo-file-system';
import { Share } from 'react-native';

import { attachmentOpener } from './attachmentOpener';
import { nativeQuickNoteServices } from './quickNoteServices';

jest.mock('react-native-webview', () => ({}));
jest.mock('./attachmentOpener', () => ({ attachmentOpener: { openFile: jest.fn() } }));

test('a link is shared as the message, since Android ignores the url field', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await nativeQuickNoteServices.shareLink('https://tercet.example/n/1', 'Menu');

  expect(share.mock.lastCall[0]).toMatchObject({ message: 'https://tercet.example/n/1' });
});

test('a note is shared as a file with its HTML', async () => {
  let sharedHtml;
  attachmentOpener.openFile.mockImplementationOnce(async ({ uri }) => {
    sharedHtml = await new File(uri).text();
  });

  await nativeQuickNoteServices.shareHtmlFile('Menu.html', '<p>Soup</p>');

  expect(sharedHtml).toBe('<p>Soup</p>');
});

test('the note’s file is deleted when sharing fails', async () => {
  attachmentOpener.openFile.mockRejectedValueOnce(new Error('sharing failed'));

  await expect(nativeQuickNoteServices.shareHtmlFile('Menu.html', '')).rejects.toThrow();

  const [{ uri }] = attachmentOpener.openFile.mock.lastCall;
  expect(new File(uri).exists).toBe(false);
});
