import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { buildItem, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createPlanningBackend } from '../../../test/fakePlanningData';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { CalendarScreen } from './CalendarScreen';

const buildEvent = (title, day) =>
  buildItem({ type: 'event', title, startAt: `${day}T08:00:00Z`, endAt: `${day}T09:00:00Z` });

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-10T12:00:00Z') }));
afterEach(() => jest.useRealTimers());

async function renderCalendar(items = []) {
  const backend = createPlanningBackend({ items });
  await renderScreen(CalendarScreen, { backend, params: { projectId: DEFAULT_PROJECT_ID } });
  return backend;
}

test('an ended event stays in the calendar under the Open chip', async () => {
  await renderCalendar([buildEvent('Site walk', '2027-03-02')]);

  await pressControl('Earlier days');

  expect(await screen.findByText('Site walk')).toBeOnTheScreen();
});

test('tasks appear only once they are switched on', async () => {
  const task = buildItem({ title: 'Pay the deposit', dueAt: '2027-03-12T09:00:00Z' });
  await renderCalendar([task, buildEvent('Site walk', '2027-03-12')]);
  await screen.findByText('Site walk');
  expect(screen.queryByText('Pay the deposit')).toBeNull();

  await pressControl('Show tasks', 'checkbox');

  expect(await screen.findByText('Pay the deposit')).toBeOnTheScreen();
});

test('Agenda shows the events without the grid', async () => {
  await renderCalendar([buildEvent('Site walk', '2027-03-12')]);
  await screen.findByLabelText(/, 1 event$/);

  await pressControl('Agenda', 'radio');

  expect(await screen.findByText('Site walk')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/, 1 event$/)).toBeNull();
});

test('a swipe to the left shows the next month', async () => {
  await renderCalendar([buildEvent('Fair day', '2027-04-17')]);
  await screen.findByText('Nothing in March 2027');

  act(() => fireGestureHandler(getByGestureTestId('month-swipe'), [{ translationX: -120 }]));

  expect(await screen.findByText('Fair day')).toBeOnTheScreen();
});

test('a tap on a day creates an event on that day', async () => {
  const backend = await renderCalendar();

  fireEvent.press(await screen.findByLabelText(/(23 March|March 23), nothing planned/));
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Briefing 6pm');
  await pressControl('Add event');

  await waitFor(() => expect(backend.items.size).toBe(1));
  expect([...backend.items.values()][0]).toMatchObject({
    type: 'event',
    title: 'Briefing',
    startAt: '2027-03-23T18:00:00.000Z',
  });
});

test('a month of 2,000 events is complete, and mounts only the rows in view', async () => {
  const events = Array.from({ length: 2000 }, (_, index) =>
    buildEvent('Shift', `2027-03-${11 + (index % 20)}`),
  );

  await renderCalendar(events);

  await waitFor(() => expect(screen.getAllByLabelText(/, 100 events$/)).toHaveLength(20));
  expect(screen.getAllByText('Shift').length).toBeLessThan(50);
});

test('a month is not called empty while it loads, although its grid has a cached event', async () => {
  const backend = await renderCalendar([buildEvent('Site walk', '2027-03-30')]);
  await screen.findByText('Site walk');
  backend.on('GET /projects/{id}/items', () => new Promise(() => undefined));

  await pressControl('Next month');

  expect(screen.queryByText('Nothing in April 2027')).toBeNull();
});

describe('on a 360×640 phone', () => {
  const window = Dimensions.get('window');
  const listDayCells = () => screen.getAllByLabelText(/, nothing planned$/);

  beforeEach(() => Dimensions.set({ window: { ...window, width: 360, height: 640 } }));
  afterEach(() => act(() => Dimensions.set({ window })));

  test('the grid starts with two weeks', async () => {
    await renderCalendar();

    await screen.findByText('Nothing in March 2027');

    expect(listDayCells()).toHaveLength(14);
  });

  test('the grid expands to the whole month', async () => {
    await renderCalendar();

    await pressControl('Show the whole month');

    expect(listDayCells()).toHaveLength(35);
  });

  test('the floating button is hidden while the grid is expanded', async () => {
    await renderCalendar();
    await screen.findByRole('button', { name: 'New Tak' });

    await pressControl('Show the whole month');

    expect(screen.queryByRole('button', { name: 'New Tak' })).not.toBeOnTheScreen();
  });

  test('a month name that would wrap the toolbar is abbreviated', async () => {
    await renderCalendar();

    expect(await screen.findByRole('heading', { name: 'March 2027' })).toHaveTextContent(
      'Mar 2027',
    );
  });
});
