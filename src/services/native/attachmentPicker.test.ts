import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { CameraPermissionError } from '../itemServices';
import { attachmentPicker } from './attachmentPicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => ({
  File: class {
    name = 'IMG_1.heic';
    size = 2048;
  },
}));

const imageContext = {
  resize: jest.fn(),
  renderAsync: async () => ({ saveAsync: async () => ({ uri: 'file:///compressed.jpg' }) }),
};

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(imageContext);
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
});

test('a camera photo is scaled by its longer side and saved as JPEG', async () => {
  launchCameraAsync.mockResolvedValue({
    assets: [{ uri: 'file:///raw.jpg', width: 3000, height: 4000 }],
  });

  const [photo] = await attachmentPicker.takePhoto();

  expect(imageContext.resize).toHaveBeenCalledWith({ height: 2048 });
  expect(photo).toMatchObject({ uri: 'file:///compressed.jpg', mimeType: 'image/jpeg' });
});

test('the camera does not open without permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(attachmentPicker.takePhoto()).rejects.toThrow(CameraPermissionError);
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

test('a photo from the library is never compressed', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'file:///IMG_1.heic', fileName: null, mimeType: 'image/heic' }],
  });

  const photos = await attachmentPicker.pickPhotos();

  expect(photos).toEqual([
    { uri: 'file:///IMG_1.heic', fileName: 'IMG_1.heic', mimeType: 'image/heic', sizeBytes: 2048 },
  ]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ quality: 1 }));
});

test('cancelling picks no files', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await attachmentPicker.pickFiles()).toEqual([]);
});

test('a photo taken while Android ended the app is compressed like any other', async () => {
  getPendingResultAsync.mockResolvedValue({
    assets: [{ uri: 'file:///raw.jpg', width: 3000, height: 4000 }],
  });

  expect(await attachmentPicker.getPendingPhoto()).toMatchObject([
    { uri: 'file:///compressed.jpg' },
  ]);
});

test.each([null, { code: 'E_PICKER', message: 'failed' }])(
  'the pending result %j has no photo',
  async (result) => {
    getPendingResultAsync.mockResolvedValue(result);

    expect(await attachmentPicker.getPendingPhoto()).toEqual([]);
  },
);
