import { File } from 'expo-file-system';

import { attachmentCache } from './attachmentCache';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
// The mocked download writes 36 bytes, so two files fit.
jest.mock('../../config/attachments', () => ({ MAX_ATTACHMENT_CACHE_BYTES: 80 }));

const source = { uri: 'https://tercet.example/file.pdf', headers: { Authorization: 'Bearer a' } };
const downloadFile = jest.spyOn(File, 'downloadFileAsync');
const getFile = async (id) => new File(await attachmentCache.getFile(id, 'content', source));

beforeEach(async () => {
  downloadFile.mockClear();
  await attachmentCache.retainFiles(new Set());
});

test('a file is downloaded once, with its headers', async () => {
  await getFile('plan');

  await getFile('plan');

  expect(downloadFile.mock.calls).toEqual([
    [source.uri, expect.anything(), { headers: source.headers }],
  ]);
});

test('a partial download is not returned', async () => {
  downloadFile.mockImplementationOnce(async (_uri, destination) => {
    destination.write('partial');
    throw new Error('connection lost');
  });
  await expect(getFile('plan')).rejects.toThrow('connection lost');

  const file = await getFile('plan');

  expect(await file.text()).not.toBe('partial');
});

test('past the size limit, the oldest download is deleted', async () => {
  const files = [await getFile('first'), await getFile('second'), await getFile('third')];

  expect(files.map(({ exists }) => exists)).toEqual([false, true, true]);
});

test('only the files of retained attachments stay', async () => {
  const files = [await getFile('retained'), await getFile('lost')];

  await attachmentCache.retainFiles(new Set(['retained']));

  expect(files.map(({ exists }) => exists)).toEqual([true, false]);
});
