import { screen } from '@testing-library/react-native';

import { buildItem } from '../../../test/builders';
import { createItemBackend } from '../../../test/itemScreens';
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
