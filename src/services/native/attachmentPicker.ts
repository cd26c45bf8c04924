import { lightFormat } from 'date-fns/lightFormat';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';

import {
  CAMERA_PHOTO_MAX_SIDE,
  CAMERA_PHOTO_QUALITY,
  DEFAULT_MIME_TYPE,
} from '../../config/attachments';
import { CameraPermissionError, type AttachmentPicker, type PickedFile } from '../itemServices';

/** The size is read from disk, since the pickers do not always report it. */
function createPickedFile(uri: string, fileName?: string | null, mimeType?: string): PickedFile {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName ?? file.name,
    mimeType: mimeType ?? DEFAULT_MIME_TYPE,
    sizeBytes: file.size,
  };
}

async function compressPhoto({ uri, width, height }: ImagePickerAsset): Promise<PickedFile> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > CAMERA_PHOTO_MAX_SIDE) {
    context.resize({ [width > height ? 'width' : 'height']: CAMERA_PHOTO_MAX_SIDE });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ compress: CAMERA_PHOTO_QUALITY, format: SaveFormat.JPEG });
  const fileName = `Photo ${lightFormat(new Date(), 'yyyy-MM-dd HH.mm.ss')}.jpg`;
  return createPickedFile(result.uri, fileName, 'image/jpeg');
}

export const attachmentPicker: AttachmentPicker = {
  async pickFiles() {
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map((asset) => createPickedFile(asset.uri, asset.name, asset.mimeType));
  },

  // The system photo picker needs no permission. These options keep the original bytes.
  async pickPhotos() {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return (assets ?? []).map(({ uri, fileName, mimeType }) =>
      createPickedFile(uri, fileName, mimeType),
    );
  },

  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) throw new CameraPermissionError();
    const { assets } = await launchCameraAsync({ mediaTypes: 'images' });
    return Promise.all((assets ?? []).map(compressPhoto));
  },

  async getPendingPhoto() {
    const result = await getPendingResultAsync();
    const assets = result && 'assets' in result ? result.assets : null;
    return Promise.all((assets ?? []).map(compressPhoto));
  },
};
