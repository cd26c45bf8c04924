import { File, Paths } from 'expo-file-system';

import { getErrorMessage } from '../../api/errorMessages';
import { downloadFile } from './downloadFile';

const URI = 'https://tercet.example/file.pdf';
const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync');
const destination = new File(Paths.cache, 'file.pdf');

test.each([
  ['Unable to download a file: response has status 429', 'Too many attempts'],
  ['Unable to download a file: response has status: 404', 'It was deleted'],
  ['Unable to download a file: The request timed out.', 'Check your connection'],
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'Free up some space'],
  ['The operation couldn’t be completed. No space left on device', 'Free up some space'],
])('the native error "%s" is described as "%s"', async (nativeMessage, expectedText) => {
  downloadFileAsync.mockRejectedValueOnce(new Error(nativeMessage));

  const message = await downloadFile(URI, destination, {}).catch(getErrorMessage);

  expect(message).toContain(expectedText);
});

test('a failed download leaves no partial file', async () => {
  downloadFileAsync.mockImplementationOnce(async () => {
    destination.write('partial');
    throw new Error('connection lost');
  });

  await expect(downloadFile(URI, destination, {})).rejects.toThrow('connection lost');

  expect(destination.exists).toBe(false);
});
