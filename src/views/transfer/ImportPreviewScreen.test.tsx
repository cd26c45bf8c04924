import { act, screen, waitFor } from '@testing-library/react-native';

import { DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { FakeProblem } from '../../../test/FakeProblem';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { MAX_IMPORT_SIZE_BYTES } from '../../config/imports';
import { ImportPreviewScreen } from './ImportPreviewScreen';

const PREVIEW_ROUTE = 'POST /projects/{id}/import-previews';
const IMPORT_ROUTE = 'POST /projects/{id}/imports';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function buildPreview(overrides = {}) {
  return {
    format: 'spreadsheet',
    taskCount: 2,
    eventCount: 0,
    noteCount: 0,
    quickNoteCount: 0,
    commentCount: 0,
    checklistEntryCount: 0,
    reminderCount: 0,
    newTagNames: [],
    skippedRows: [],
    adjustedRows: [],
    samples: [],
    ...overrides,
  };
}

function createBackend(preview = buildPreview()) {
  const backend = createPlanningBackend();
  backend.on(PREVIEW_ROUTE, () => preview);
  backend.on(IMPORT_ROUTE, () => ({ itemCount: preview.taskCount + preview.quickNoteCount }));
  return backend;
}

async function renderPreview(backend, sizeBytes = 90) {
  const file = { uri: 'file:///jobs.csv', fileName: 'jobs.csv', mimeType: 'text/csv', sizeBytes };
  const { navigation } = await renderScreen(ImportPreviewScreen, {
    backend,
    params: { projectId: DEFAULT_PROJECT_ID, file },
    routes: { Project: null },
  });
  return navigation;
}

test('a row that cannot be imported is listed with its reason', async () => {
  const skippedRows = [{ row: 4, title: '', code: 'missing_title', value: '' }];

  await renderPreview(createBackend(buildPreview({ skippedRows })));

  expect(await screen.findByText('Row 4 · It has no title.')).toBeOnTheScreen();
});

test('the summary counts reminders', async () => {
  await renderPreview(createBackend(buildPreview({ reminderCount: 3 })));

  expect(await screen.findByText('2 tasks · 3 reminders')).toBeOnTheScreen();
});

test('quick notes are not counted as Taks', async () => {
  await renderPreview(createBackend(buildPreview({ quickNoteCount: 1 })));

  await pressControl('Import 2 Taks and 1 quick note');

  expect(await screen.findByText('Imported 2 Taks and 1 quick note')).toBeOnTheScreen();
});

test('a file with nothing to import offers another file', async () => {
  await renderPreview(createBackend(buildPreview({ taskCount: 0 })));

  expect(await screen.findByRole('button', { name: 'Choose another file' })).toBeOnTheScreen();
});

test('a file past the size limit is refused without an upload', async () => {
  const backend = createBackend();

  await renderPreview(backend, MAX_IMPORT_SIZE_BYTES + 1);

  expect(await screen.findByText(/larger than 20 MB/)).toBeOnTheScreen();
  expect(backend.getRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('a preview that failed can be fetched again', async () => {
  const backend = createBackend();
  const endRefusal = backend.refuse(PREVIEW_ROUTE, 500, 'internal');
  await renderPreview(backend);
  await screen.findByText('Retry');
  endRefusal();

  await pressControl('Retry');

  expect(await screen.findByText('2 Taks to add')).toBeOnTheScreen();
});

test('the chosen date order is sent with the import', async () => {
  const backend = createBackend();
  backend.on(PREVIEW_ROUTE, ({ query }) =>
    buildPreview(query.dateOrder ? {} : { ambiguousDate: '03/04/2027' }),
  );
  await renderPreview(backend);

  await pressControl('Day first (31/12)');
  await pressControl('Import 2 Taks');

  await screen.findByText('Imported 2 Taks');
  expect(backend.getRequests(IMPORT_ROUTE)[0].query).toEqual({ dateOrder: 'day_first' });
});

test('a finished import returns to the project', async () => {
  const navigation = await renderPreview(createBackend());

  await pressControl('Import 2 Taks');

  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Project'));
});

test('a retried import carries the same idempotency key', async () => {
  const backend = createBackend();
  const endRefusal = backend.refuse(IMPORT_ROUTE, 500, 'internal');
  await renderPreview(backend);
  await pressControl('Import 2 Taks');
  await screen.findByText(/Something went wrong/);
  endRefusal();

  await pressControl('Import 2 Taks');

  await screen.findByText('Imported 2 Taks');
  const keys = backend.getRequests(IMPORT_ROUTE).map(({ headers }) => headers['Idempotency-Key']);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

describe('after the user has left during the import', () => {
  async function leaveDuringImport() {
    const backend = createBackend();
    const response = {};
    backend.on(
      IMPORT_ROUTE,
      () => new Promise((resolve, reject) => Object.assign(response, { resolve, reject })),
    );
    await renderPreview(backend);
    await pressControl('Import 2 Taks');
    await pressControl('Back');
    return response;
  }

  test('its success is reported', async () => {
    const response = await leaveDuringImport();

    await act(async () => response.resolve({ itemCount: 2 }));

    expect(await screen.findByText('Imported 2 Taks')).toBeOnTheScreen();
  });

  test('its failure is reported', async () => {
    const response = await leaveDuringImport();

    await act(async () => response.reject(new FakeProblem(500, 'internal')));

    expect(await screen.findByText(/^The import didn’t finish/)).toBeOnTheScreen();
  });
});
