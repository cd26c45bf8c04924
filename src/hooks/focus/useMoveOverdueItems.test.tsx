import { act, screen } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { buildFocus, createPlanningBackend } from '../../../test/fakePlanningData';
import { pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { FocusScreen } from '../../views/focus/FocusScreen';

test('offline, the loaded items are queued after a warning that others stay overdue', async () => {
  const backend = createPlanningBackend();
  const task = buildItem({ dueAt: '2020-03-01T00:00:00Z', allDay: true });
  const overdue = { data: [task], nextCursor: 'next' };
  backend.on('GET /focus', () => buildFocus({ overdue, overdueCount: 300, ownOverdueCount: 300 }));
  await renderScreen(FocusScreen, { backend });
  await screen.findByText('300 to do · 0 done');
  act(() => backend.setOnline(false));

  await pressControl('Move to today');
  await screen.findByText(/Any others stay overdue/);
  await pressControl('Move');

  expect(await screen.findByText('1 waiting')).toBeOnTheScreen();
});
