import { Directory, File, Paths } from 'expo-file-system';

import { fileStorage } from './fileStorage';

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

async function copyPickedFile(fileName = 'Plan café 会議.pdf') {
  const pickedFile = new File(Paths.cache, 'picked');
  pickedFile.write('content');
  const uri = await fileStorage.copyToDurableStorage(pickedFile.uri, 'ana', fileName);
  pickedFile.delete();
  return uri;
}

test('a copy outlives the picked file', async () => {
  const uri = await copyPickedFile();

  expect(await new File(uri).text()).toBe('content');
});

test('the copy of a purged file fails with its name', async () => {
  const copying = fileStorage.copyToDurableStorage(
    new File(Paths.cache, 'purged').uri,
    'ana',
    'a.pdf',
  );

  await expect(copying).rejects.toMatchObject({ name: 'MissingFileError', fileName: 'a.pdf' });
});

test('a file name never becomes a path', async () => {
  expect(await copyPickedFile('../../plan.pdf')).toMatch(/\/uploads\/ana\/[\da-f-]+\.pdf$/);
});

test('a copy is found after an update has moved the app’s container', async () => {
  const uri = await copyPickedFile();

  await fileStorage.deleteFile(uri.replace(/^.*\/uploads\//, 'file:///old-container/uploads/'));

  expect(new File(uri).exists).toBe(false);
});

test('the upload of a missing copy fails before any request', async () => {
  const uri = await copyPickedFile();
  await fileStorage.deleteUserFiles('ana');

  const formData = fileStorage.createFormData('file', { uri, name: 'a', mimeType: 'text/plain' });

  await expect(formData).rejects.toThrow('does not exist');
});

test('the copy of the last opened attachment can be deleted', async () => {
  const directory = new Directory(Paths.cache, 'opened-attachment');
  directory.create();
  new File(directory, 'Budget.pdf').write('content');

  await fileStorage.deleteOpenedFile();

  expect(directory.exists).toBe(false);
});

test('a stored URI resolves to the copy in today’s container', async () => {
  const uri = await copyPickedFile();

  const outdatedUri = uri.replace(/^.*\/uploads\//, 'file:///old-container/uploads/');

  expect(await fileStorage.resolveUri(outdatedUri)).toBe(uri);
});
