import { screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PROJECT_ID } from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { buildPickedFile, renderItemDetail, waitForRequest } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { usePendingPhoto } from './usePendingPhoto';

function StartScreen() {
  usePendingPhoto();
  return null;
}

/** Opens the camera from an item, then restarts the app with `pendingFiles` as its result. */
async function restartAfterCamera({ cameraResult = new Promise(() => {}), pendingFiles }) {
  const { backend, item, services } = await renderItemDetail();
  const { attachmentPicker, keyValueStorage } = services;
  backend.on('POST /items/{id}/attachments', ({ query }) => ({ id: query.attachmentId }));
  attachmentPicker.takePhoto.mockReturnValue(cameraResult);
  attachmentPicker.getPendingPhoto.mockResolvedValue(pendingFiles);
  await pressControl('Attach a file');
  await pressControl('Take a photo');
  await waitFor(() => expect(attachmentPicker.takePhoto).toHaveBeenCalled());
  screen.unmount();

  const { navigation } = await renderScreen(StartScreen, {
    backend,
    routes: { ItemDetail: null },
    services: { attachmentPicker, keyValueStorage },
  });
  return { attachmentPicker, backend, item, navigation };
}

test('a photo taken while the app was ended is uploaded to its item', async () => {
  const { backend, item } = await restartAfterCamera({ pendingFiles: [buildPickedFile()] });

  const request = await waitForRequest(backend, 'POST /items/{id}/attachments');

  expect(request.path).toEqual({ id: item.id });
});

test('the app returns to the item of a recovered photo', async () => {
  const { item, navigation } = await restartAfterCamera({ pendingFiles: [buildPickedFile()] });

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'ItemDetail',
      params: { projectId: DEFAULT_PROJECT_ID, itemId: item.id },
    }),
  );
});

test('nothing is recovered after the camera has returned normally', async () => {
  const { attachmentPicker } = await restartAfterCamera({ cameraResult: Promise.resolve([]) });

  expect(attachmentPicker.getPendingPhoto).not.toHaveBeenCalled();
});
