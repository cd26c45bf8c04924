import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildPage } from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { buildPickedFile, renderItemDetail } from '../../../test/itemScreens';
import { ApiError } from '../../api/ApiError';
import { CameraPermissionError } from '../../services/itemServices';
import { StorageWriteError } from '../../services/storage';

function renderAttachment(fields) {
  const attachment = { id: 'file', sizeBytes: 1024, hasThumbnail: false, ...fields };
  return renderItemDetail({
    setUp: (backend) => backend.on('GET /items/{id}/attachments', () => buildPage([attachment])),
  });
}

async function chooseSource(label) {
  await pressControl('Attach a file');
  await pressControl(label);
}

test('an oversized file is refused by name, and the others are queued', async () => {
  const { backend, services } = await renderItemDetail();
  act(() => backend.setOnline(false));
  services.attachmentPicker.pickFiles.mockResolvedValue([
    buildPickedFile({ fileName: 'tour.mov', sizeBytes: 60_000_000 }),
    buildPickedFile(),
  ]);

  await chooseSource('Choose files');

  expect(await screen.findByRole('button', { name: 'Plan café 会議.pdf' })).toHaveTextContent(
    /Pending/,
  );
  expect(screen.getByText('“tour.mov” is larger than 50 MB.')).toBeOnTheScreen();
  expect(screen.queryByText('tour.mov')).toBeNull();
});

test('a denied camera leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  const { services } = await renderItemDetail();
  services.attachmentPicker.takePhoto.mockRejectedValue(new CameraPermissionError());

  await chooseSource('Take a photo');
  await pressControl('Open settings');

  await waitFor(() => expect(openSettings).toHaveBeenCalled());
});

const pdf = { fileName: 'plan.pdf', mimeType: 'application/pdf' };

test('a file is downloaded with the session’s token', async () => {
  const { services } = await renderAttachment(pdf);

  await pressControl(/^plan.pdf/);

  expect(services.attachmentCache.getFile).toHaveBeenCalledWith('file', 'content', {
    uri: expect.stringContaining('/attachments/file/content'),
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

test('a file is opened from its cached copy', async () => {
  const { services } = await renderAttachment(pdf);

  await pressControl(/^plan.pdf/);

  await waitFor(() =>
    expect(services.attachmentOpener.openFile).toHaveBeenCalledWith(
      { uri: 'file:///attachments/file.content' },
      'plan.pdf',
      'application/pdf',
    ),
  );
});

test('a file that was deleted on the server says so when opened', async () => {
  const { services } = await renderAttachment(pdf);
  services.attachmentCache.getFile.mockRejectedValue(
    new ApiError({ status: 404, code: 'download_failed', detail: 'not found' }),
  );

  await pressControl(/^plan.pdf/);

  expect(await screen.findByText(/^Couldn’t open “plan.pdf”. It was deleted/)).toBeOnTheScreen();
});

test.each([
  [new StorageWriteError('disk is full'), /^Couldn’t open “plan.pdf”.*Free up some space/],
  [new Error('share request is in progress'), /^Couldn’t open “plan.pdf”. Something went wrong/],
])(
  'a local failure to open a file does not mention the connection: %s',
  async (error, expectedText) => {
    const { services } = await renderAttachment(pdf);
    services.attachmentOpener.openFile.mockRejectedValue(error);

    await pressControl(/^plan.pdf/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('an image that the viewer does not show opens in another app, despite its thumbnail', async () => {
  const scan = { fileName: 'scan.tiff', mimeType: 'image/tiff', hasThumbnail: true };
  const { services } = await renderAttachment(scan);

  await pressControl(/^(View )?scan.tiff/);

  await waitFor(() => expect(services.attachmentOpener.openFile).toHaveBeenCalled());
});

test('a HEIC photo without a thumbnail is a file row that opens the viewer', async () => {
  const { navigation } = await renderAttachment({ fileName: 'photo.heic', mimeType: 'image/heic' });

  await pressControl(/^photo.heic/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'PhotoViewer',
    params: { attachmentId: 'file' },
  });
});
