import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { attachmentOpener } from './attachmentOpener';

jest.mock('expo-sharing');
jest.mock('expo-file-system', () => {
  class Entry {
    static downloadFileAsync = jest.fn();
    create = jest.fn();
    exists = true;
    delete = jest.fn();
    async copy() {}
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'file:///cache' } };
});

const source = {
  uri: 'https://tercet.example/content',
  headers: { Authorization: 'Bearer token' },
};

test('a remote file is downloaded with its headers and shared under its own name', async () => {
  await attachmentOpener.openFile(source, 'Plan café 会議.pdf', 'application/pdf');

  expect(File.downloadFileAsync).toHaveBeenCalledWith(source.uri, expect.anything(), {
    headers: source.headers,
  });
  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/opened-attachment/Plan café 会議.pdf');
});

test('a file name cannot leave the download directory', async () => {
  await attachmentOpener.openFile(source, '../notes.txt', 'text/plain');

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/opened-attachment/.._notes.txt');
});

test('a file name loses the characters that Android rejects in a URI', async () => {
  await attachmentOpener.openFile(source, 'Plan [final] a|b^c.pdf', 'application/pdf');

  expect(shareAsync.mock.lastCall[0]).toBe(
    'file:///cache/opened-attachment/Plan _final_ a_b_c.pdf',
  );
});

test('a file name past 255 bytes is shortened before its extension', async () => {
  await attachmentOpener.openFile(source, `${'会'.repeat(100)}.pdf`, 'application/pdf');

  expect(shareAsync.mock.lastCall[0]).toBe(
    `file:///cache/opened-attachment/${'会'.repeat(83)}.pdf`,
  );
});

test('a failed copy of a local file is a storage error', async () => {
  jest.spyOn(File.prototype, 'copy').mockRejectedValueOnce(new Error('disk is full'));

  const opening = attachmentOpener.openFile({ uri: 'file:///plan' }, 'plan.txt', 'text/plain');

  await expect(opening).rejects.toMatchObject({ code: 'storage_write_failed' });
});
