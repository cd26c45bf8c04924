import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildProject, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { renderScreen } from '../../../test/renderScreen';
import { Text } from '../../components/ui/Text';
import { ItemsScreen } from './ItemsScreen';

jest.mock('expo-haptics');
// Every row, header and chip renders a text, so the calls show which of them rendered.
jest.mock('../../components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/ui/Text').Text),
}));

const LIST_ITEMS = 'GET /projects/{id}/items';
const ROW_HEIGHT = 60;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTime = (timeMs) => act(() => jest.advanceTimersByTimeAsync(timeMs));
const getRenderedTexts = () => new Set(Text.mock.calls.map(([{ children }]) => children));
const getMountedTitles = () => screen.getAllByText(/^Task \d+$/).map(({ props }) => props.children);

async function scrollToRow(index) {
  fireEvent.scroll(screen.getAllByText(/^Task \d+$/)[0], {
    nativeEvent: {
      contentOffset: { x: 0, y: index * ROW_HEIGHT },
      contentSize: { width: 400, height: 10_000 * ROW_HEIGHT },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await advanceTime(1000);
}

/** Loads one overdue task and `undatedCount` undated ones as a single page. */
async function renderItems(undatedCount) {
  const items = Array.from({ length: undatedCount }, (_, index) =>
    buildItem({ title: `Task ${index}`, sortKey: index }),
  );
  const overdueItem = buildItem({ dueAt: '2020-03-09T17:00:00Z' });
  const backend = createPlanningBackend({
    projects: [buildProject({ openItemCount: undatedCount + 1 })],
    items: [overdueItem, ...items],
  });
  backend.on(LIST_ITEMS, () => ({ data: [overdueItem, ...items], nextCursor: null }));
  await renderScreen(ItemsScreen, { backend, params: { projectId: DEFAULT_PROJECT_ID } });
  await waitFor(() => expect(getMountedTitles()).toContain('Task 2'));
  await advanceTime(1000);
  Text.mockClear();
  backend.requests.length = 0;
  return { backend, items };
}

test('completing one of 1,000 items renders only its section header and the row that moves in', async () => {
  const { backend, items } = await renderItems(1000);
  const previousTitles = getMountedTitles();

  await act(async () => fireEvent.press(screen.getByLabelText('Complete Task 2')));
  await advanceTime(1000);

  const newTitles = getMountedTitles().filter((title) => !previousTitles.includes(title));
  const headerTexts = ['No date', '999'];
  const newRowTexts = [...newTitles, 'Mark complete', 'Reschedule'];
  const snackbarTexts = ['Completed “Task 2”', 'Undo'];
  expect(backend.items.get(items[2].id).status).toBe('completed');
  expect(getRenderedTexts()).toEqual(new Set([...headerTexts, ...newRowTexts, ...snackbarTexts]));
});

test('a keystroke in quick add renders no row and no header', async () => {
  await renderItems(1000);
  await act(async () => fireEvent.press(screen.getByLabelText('New Tak')));
  await advanceTime(1000);
  Text.mockClear();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Title'), 'C'));

  expect(screen.getByDisplayValue('C')).toBeOnTheScreen();
  expect([...getRenderedTexts()].filter((text) => /^(Task \d+|Overdue)$/.test(text))).toEqual([]);
});

test('two edits by someone else cost two feed reads and one refresh of the counts', async () => {
  const { backend, items } = await renderItems(1000);

  for (const item of items.slice(0, 2)) {
    backend.changeItem({ ...item, title: 'From Luis' });
    await advanceTime(100);
  }
  await advanceTime(1000);

  expect(screen.getAllByText('From Luis')).toHaveLength(2);
  expect(backend.requests.map(({ route }) => route).sort()).toEqual([
    'GET /projects',
    'GET /projects/{id}/changes',
    'GET /projects/{id}/changes',
    'GET /reminders',
  ]);
});

test('as many rows are mounted near the end of 10,000 as near the start', async () => {
  await renderItems(10_000);
  await scrollToRow(100);
  const mountedCount = getMountedTitles().length;

  await scrollToRow(9900);

  expect(getMountedTitles()).toContain('Task 9900');
  expect(getMountedTitles()).toHaveLength(mountedCount);
});
