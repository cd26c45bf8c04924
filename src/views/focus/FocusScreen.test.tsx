import { act, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildPage, buildProject, buildUser } from '../../../test/builders';
import { buildFilter, buildFocus, createPlanningBackend } from '../../../test/fakePlanningData';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { TextButton } from '../../components/ui';
import { Text } from '../../components/ui/Text';
import { useSessionActions } from '../../hooks/session/useSessionActions';
import { FocusScreen } from './FocusScreen';

// The calls show which labels rendered.
jest.mock('../../components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('../../components/ui/Text').Text),
}));

// It is 23:30 on Wednesday 10 March in the saved zone, which is not the device's.
const NOW = '2027-03-10T18:00:00Z';
const user = buildUser({ timeZone: 'Asia/Kolkata' });
const buildTask = (title, day, fields) =>
  buildItem({ title, dueAt: `${day}T00:00:00Z`, allDay: true, ...fields });

beforeEach(() => jest.useFakeTimers({ now: Date.parse(NOW) }));
afterEach(() => jest.useRealTimers());

async function renderFocus(data, Component = FocusScreen) {
  const backend = createPlanningBackend(data);
  await renderScreen(Component, { backend, user });
  return backend;
}

test('completing the last task offline shows the all-done state', async () => {
  const backend = await renderFocus({ items: [buildTask('Pay the deposit', '2027-03-10')] });
  await screen.findByText('1 to do · 0 done');
  act(() => backend.setOnline(false));

  await pressControl('Complete Pay the deposit', 'checkbox');

  expect(await screen.findByText('All done for today')).toBeOnTheScreen();
  expect(screen.getByText('0 to do · 1 done')).toBeOnTheScreen();
});

test('today’s task becomes overdue at midnight in the saved zone', async () => {
  await renderFocus({ items: [buildTask('Pay the deposit', '2027-03-10')] });
  await screen.findByText('Pay the deposit');
  expect(screen.queryByText('Overdue')).toBeNull();

  jest.setSystemTime(Date.parse('2027-03-10T18:29:30Z'));
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Overdue')).toBeOnTheScreen();
});

test('a change of the saved zone changes the day', async () => {
  function FocusWithZoneButton() {
    const { updateUser } = useSessionActions();
    const changeZone = () => updateUser({ ...user, timeZone: 'Pacific/Kiritimati' });
    return (
      <>
        <TextButton label="Change zone" onPress={changeZone} />
        <FocusScreen />
      </>
    );
  }
  await renderFocus({ items: [buildTask('Pay the deposit', '2027-03-11')] }, FocusWithZoneButton);
  await screen.findByText('Nothing to do today');

  await pressControl('Change zone');

  expect(await screen.findByText('Pay the deposit')).toBeOnTheScreen();
});

test('“Move to today” moves only the user’s own items', async () => {
  const ownTask = buildTask('Renew the insurance', '2027-03-08');
  const otherTask = buildTask('Pay the deposit', '2027-03-08', { assigneeIds: ['luis'] });
  const filters = [buildFilter({ isDefault: true })];
  const backend = await renderFocus({ items: [ownTask, otherTask], filters });
  await screen.findByText('Pay the deposit');

  await pressControl('Move to today');

  await waitFor(() => expect(backend.items.get(ownTask.id).dueAt).toMatch('2027-03-10'));
  expect(backend.getRequests('PATCH /items/{id}')).toHaveLength(1);
});

test('choosing a default filter offline applies it and counts what it hides', async () => {
  const backend = await renderFocus({
    items: [buildTask('Pay the deposit', '2027-03-10')],
    filters: [buildFilter({ name: 'Meetings', types: ['event'] })],
  });
  await screen.findByText('Pay the deposit');
  act(() => backend.setOnline(false));

  await pressControl('Filter: My items');
  await pressControl('Meetings', 'radio');

  expect(await screen.findByText('“Meetings” hides 1 Tak')).toBeOnTheScreen();
  expect(screen.queryByText('Pay the deposit')).toBeNull();
});

test('the count includes the pages that are not loaded, and “Show more” loads them', async () => {
  const backend = createPlanningBackend();
  const overdue = { data: [buildTask('First', '2027-03-01')], nextCursor: 'next' };
  backend.on('GET /focus', () => buildFocus({ overdue, overdueCount: 2 }));
  backend.on('GET /focus/items', () => buildPage([buildTask('Second', '2027-03-02')]));
  await renderScreen(FocusScreen, { backend, user });
  await screen.findByText('2 to do · 0 done');

  await pressControl('Show more (1)');

  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('“Move to today” asks the server when own overdue items are not loaded', async () => {
  const backend = createPlanningBackend();
  const overdue = { data: [buildTask('First', '2027-03-01')], nextCursor: 'next' };
  backend.on('GET /focus', () => buildFocus({ overdue, overdueCount: 300, ownOverdueCount: 300 }));
  backend.on('POST /focus/move-overdue', () => ({ count: 300 }));
  await renderScreen(FocusScreen, { backend, user });
  await screen.findByText('300 to do · 0 done');

  await pressControl('Move to today');
  await pressControl('Move all');

  expect(await screen.findByText('Rescheduled 300 Taks')).toBeOnTheScreen();
});

test('after a start without a connection, Focus says that it may be incomplete', async () => {
  const backend = createPlanningBackend();
  const { services } = await renderScreen(FocusScreen, { backend, user });
  await screen.findByText('Nothing to do today');
  screen.unmount();
  backend.setOnline(false);

  await renderScreen(FocusScreen, { services });

  expect(await screen.findByText(/may be incomplete/)).toBeOnTheScreen();
});

test('a change of a project’s counts renders no row’s project label', async () => {
  const backend = await renderFocus({ items: [buildTask('Pay the deposit', '2027-03-10')] });
  await screen.findByText('Spring Fair');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  Text.mockClear();

  backend.seed({ projects: [buildProject({ openItemCount: 2 })] });
  backend.changeItem(buildTask('Hire a van', '2027-04-01'));
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(Text.mock.calls.map(([{ children }]) => children)).not.toContain('Spring Fair');
});

test('projects that fail to load are reported, and not taken for an account without any', async () => {
  const backend = createPlanningBackend();
  backend.refuse('GET /projects', 400, 'bad_request');

  await renderScreen(FocusScreen, { backend, user });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
