import { act, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { ApiError } from '../../api/ApiError';
import { ImportExportScreen } from './ImportExportScreen';

const FEED_PATH = '/projects/{id}/calendar-feed';
const FEED_URL = 'https://tercet.test/feeds/FIRST/calendar.ics';
const NEW_FEED_URL = 'https://tercet.test/feeds/SECOND/calendar.ics';
const FEED_SWITCH = 'Show in my calendar app';
const file = { uri: 'file:///jobs.csv', fileName: 'jobs.csv', mimeType: 'text/csv', sizeBytes: 90 };

function createBackend(feedUrl = null) {
  const backend = createPlanningBackend();
  backend.on(`GET ${FEED_PATH}`, () => ({ url: feedUrl }));
  backend.on(`POST ${FEED_PATH}`, () => ({ url: NEW_FEED_URL }));
  backend.on(`DELETE ${FEED_PATH}`, () => undefined);
  return backend;
}

async function renderImportExport(backend = createBackend()) {
  const { services, navigation } = await renderScreen(ImportExportScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID },
    routes: { ImportPreview: null },
  });
  await screen.findByText('Spring Fair');
  return { ...services, navigation };
}

test('a chosen file opens its preview', async () => {
  const { attachmentPicker, navigation } = await renderImportExport();
  attachmentPicker.pickFiles.mockResolvedValue([file]);

  await pressControl(/^Choose a file/);

  await waitFor(() =>
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ImportPreview', params: { file } }),
  );
});

test('several chosen files are refused', async () => {
  const { attachmentPicker } = await renderImportExport();
  attachmentPicker.pickFiles.mockResolvedValue([file, file]);

  await pressControl(/^Choose a file/);

  expect(await screen.findByText('Choose one file at a time.')).toBeOnTheScreen();
});

test('an export is downloaded with the session, under the project’s name', async () => {
  const { attachmentOpener } = await renderImportExport();

  await pressControl(/^Spreadsheet \(CSV\)/);

  const uri = `https://tercet.test/api/v1/projects/${DEFAULT_PROJECT_ID}/export.csv`;
  await waitFor(() =>
    expect(attachmentOpener.openFile).toHaveBeenCalledWith(
      { uri, headers: { Authorization: 'Bearer token' } },
      'Spring Fair.csv',
      'text/csv',
    ),
  );
});

test('a failed export is reported', async () => {
  const { attachmentOpener } = await renderImportExport();
  attachmentOpener.openFile.mockRejectedValue(new Error('download failed with status 500'));

  await pressControl(/^Spreadsheet \(CSV\)/);

  expect(await screen.findByText(/The export didn’t download/)).toBeOnTheScreen();
});

test('a rate-limited export asks to wait', async () => {
  const { attachmentOpener } = await renderImportExport();
  attachmentOpener.openFile.mockRejectedValue(
    new ApiError({ status: 429, code: 'download_failed', detail: 'rate limited' }),
  );

  await pressControl(/^Spreadsheet \(CSV\)/);

  expect(await screen.findByText(/Too many attempts. Wait a little/)).toBeOnTheScreen();
});

test('turning the feed on shows its link', async () => {
  await renderImportExport();

  await pressControl(FEED_SWITCH, 'switch');

  expect(await screen.findByText(NEW_FEED_URL)).toBeOnTheScreen();
});

test('a confirmed reset replaces the link', async () => {
  await renderImportExport(createBackend(FEED_URL));
  await pressControl('Reset link');
  await screen.findByText('Reset the link?');

  await pressControl('Reset link');

  expect(await screen.findByText(NEW_FEED_URL)).toBeOnTheScreen();
});

test('turning the feed off removes its link after a confirmation', async () => {
  await renderImportExport(createBackend(FEED_URL));
  await pressControl(FEED_SWITCH, 'switch');

  await pressControl('Turn off');

  await waitFor(() => expect(screen.queryByText(FEED_URL)).toBeNull());
});

test('a feed that failed to load can be loaded again', async () => {
  const backend = createBackend(FEED_URL);
  const endRefusal = backend.refuse(`GET ${FEED_PATH}`, 400, 'bad_request');
  await renderImportExport(backend);
  await screen.findByText('The feed didn’t load');
  endRefusal();

  await pressControl('Retry');

  expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
});

test.each([
  ['button', /^Choose a file/],
  ['button', /^Spreadsheet/],
  ['switch', FEED_SWITCH],
  ['button', 'Reset link'],
])('offline, the %s %s is disabled', async (role, name) => {
  const backend = createBackend(FEED_URL);
  await renderImportExport(backend);
  await screen.findByText(FEED_URL);

  act(() => backend.setOnline(false));

  expect(screen.getByRole(role, { name })).toBeDisabled();
});
