import { DEFAULT_PROJECT_ID } from '../../test/builders';
import { openTestAccount } from '../../test/openTestAccount';
import { MissingFileError } from '../services/storage';
import { copyFiles, queueUploads } from './queueUploads';

test('the copy of a file that cannot be queued is deleted', async () => {
  const { account, services } = await openTestAccount();
  const { fileStorage } = services;
  fileStorage.copyToDurableStorage.mockResolvedValue('file:///copy');
  services.keyValueStorage.isFull = true;
  const target = { projectId: DEFAULT_PROJECT_ID, itemId: 'item' };

  const queuing = queueUploads(account, fileStorage, target, [{ fileName: 'plan.pdf' }]);

  await expect(queuing).rejects.toMatchObject({ code: 'storage_write_failed' });
  expect(fileStorage.deleteFile).toHaveBeenCalledWith('file:///copy');
});

test('the earlier copies are deleted when a file cannot be copied', async () => {
  const { account, services } = await openTestAccount();
  const { fileStorage } = services;
  fileStorage.copyToDurableStorage.mockResolvedValueOnce('file:///copy');
  fileStorage.copyToDurableStorage.mockRejectedValueOnce(new MissingFileError('map.pdf'));
  const files = [{ fileName: 'plan.pdf' }, { fileName: 'map.pdf' }];

  const copying = copyFiles(fileStorage, account.userId, files);

  await expect(copying).rejects.toThrow(MissingFileError);
  expect(fileStorage.deleteFile).toHaveBeenCalledWith('file:///copy');
});
