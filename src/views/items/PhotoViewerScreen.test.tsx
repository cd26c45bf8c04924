import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildItem, buildPage, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { pressControl } from '../../../test/interactions';
import { createItemBackend } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { PhotoViewerScreen } from './PhotoViewerScreen';

const attachments = [
  { id: 'first', fileName: 'hall.heic', mimeType: 'image/heic', sizeBytes: 1024 },
  { id: 'document', fileName: 'plan.pdf', mimeType: 'application/pdf', sizeBytes: 1024 },
  { id: 'second', fileName: 'field.jpg', mimeType: 'image/jpeg', sizeBytes: 1024 },
];

async function renderViewer(services = {}) {
  const item = buildItem();
  const backend = createItemBackend({ items: [item] });
  backend.on('GET /items/{id}/attachments', () => buildPage(attachments));
  const params = { projectId: DEFAULT_PROJECT_ID, itemId: item.id, attachmentId: 'first' };
  await renderScreen(PhotoViewerScreen, { backend, params, services });
}

test('the next photo skips files that are not photos', async () => {
  await renderViewer();

  await pressControl('Next photo');

  expect(screen.getByRole('heading', { name: 'field.jpg' })).toBeOnTheScreen();
  expect(screen.getByText('2 of 2')).toBeOnTheScreen();
});

test('a photo that the phone cannot decode is offered to another app', async () => {
  await renderViewer();

  fireEvent(await screen.findByLabelText('hall.heic'), 'error', {
    nativeEvent: { error: 'decode' },
  });

  expect(screen.getByRole('button', { name: 'Open in another app' })).toBeOnTheScreen();
});

test.each([
  [404, 'download_failed', 'It was deleted, or you no longer have access to it.'],
  [0, 'network_error', 'Can’t reach Tercet. Check your connection and try again.'],
])('a download that fails with status %i says why', async (status, code, expectedText) => {
  const attachmentCache = {
    getFile: jest.fn().mockRejectedValue(new ApiError({ status, code, detail: 'GET failed' })),
    retainFiles: jest.fn().mockResolvedValue(undefined),
  };

  await renderViewer({ attachmentCache });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('only Android downscales a photo, to a size that it can draw', async () => {
  await renderViewer();

  const { source, allowDownscaling } = (await screen.findByLabelText('hall.heic')).props;

  expect(allowDownscaling).toBe(Platform.OS === 'android');
  expect(source).toMatchObject([{ width: 4096, height: 4096 }]);
});
