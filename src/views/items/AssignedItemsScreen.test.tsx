import { screen } from '@testing-library/react-native';

import { buildItem, DEFAULT_PROJECT_ID } from '../../../test/builders';
import { createItemBackend, luis } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { AssignedItemsScreen } from './AssignedItemsScreen';

test('a person’s tasks include the done ones, and nothing else of theirs', async () => {
  const assigneeIds = [luis.userId];
  const items = [
    buildItem({ title: 'Row: open task', assigneeIds }),
    buildItem({ title: 'Row: done task', assigneeIds, status: 'completed' }),
    buildItem({ title: 'Row: note', assigneeIds, type: 'note' }),
    buildItem({ title: 'Row: unassigned task' }),
  ];
  const params = { projectId: DEFAULT_PROJECT_ID, userId: luis.userId, type: 'task' };

  await renderScreen(AssignedItemsScreen, { backend: createItemBackend({ items }), params });

  const rows = await screen.findAllByText(/^Row:/);
  expect(rows.map((row) => row.props.children)).toEqual(['Row: open task', 'Row: done task']);
});
