import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { createItemBackend, luis, marta } from '../../../test/itemScreens';
import { renderScreen } from '../../../test/renderScreen';
import { ReminderSummary } from './ReminderSummary';

test('a relative reminder of an undated item reads as off, and not as sent', async () => {
  const item = buildItem({ dueAt: null });
  const reminder = {
    audience: 'me',
    fireAt: '2099-03-10T09:00:00Z',
    offsetMinutes: 60,
    sent: true,
  };

  await renderScreen(() => <ReminderSummary item={item} reminder={reminder} />, {
    backend: createItemBackend({ items: [item] }),
  });

  expect(await screen.findByText('Off until there is a date')).toBeOnTheScreen();
  expect(screen.getByText('1 hour before · For you')).toBeOnTheScreen();
});

test('a reminder for the assignees names them', async () => {
  const item = buildItem({ assigneeIds: [luis.userId, marta.userId] });
  const reminder = { audience: 'assignees', fireAt: '2099-03-10T09:00:00Z', offsetMinutes: null };

  await renderScreen(() => <ReminderSummary item={item} reminder={reminder} />, {
    backend: createItemBackend({ items: [item] }),
  });

  expect(await screen.findByText('For Luis Ortega and Marta Kim')).toBeOnTheScreen();
});
