import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildItem, buildPage, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { createFakePush } from '../../../test/fakePush';
import { createFakeServices } from '../../../test/fakeServices';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AppProviders } from '../../AppProviders';
import { AccountEffects } from '../../components/sync/AccountEffects';
import { AppNavigation } from '../../navigation/AppNavigation';
import { InboxScreen } from './InboxScreen';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';

const item = buildItem();
const subject = { projectId: item.projectId, itemId: item.id };
const notification = {
  ...subject,
  id: 'first',
  kind: 'assigned',
  read: false,
  projectName: 'Spring Fair',
  itemTitle: item.title,
  actorId: 'luis',
  actorName: 'Luis Ortega',
  createdAt: '2027-01-01T09:00:00Z',
};
const reminderAlert = { ...subject, alertId: 'reminder:1:2', kind: 'reminder', title: item.title };

async function renderWithAlerts(Component, push = createFakePush('granted')) {
  const backend = createFakeBackend().seed({ projects: [buildProject()], items: [item] });
  backend.on('GET /notifications', () => ({ ...buildPage([notification]), unreadCount: 1 }));
  backend.on('POST /notifications/read', () => ({ unreadCount: 0 }));
  const options = { backend, routes: { ItemDetail: null }, services: { push } };
  return { ...(await renderScreen(Component, options)), backend, push };
}

test('a tap on an entry opens its item and marks it read', async () => {
  const { backend, navigation } = await renderWithAlerts(InboxScreen);

  fireEvent.press(await screen.findByRole('button', { name: /^Unread, Luis Ortega assigned you/ }));

  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'ItemDetail', params: subject });
  await waitFor(() =>
    expect(backend.getRequests('POST /notifications/read')[0].body).toEqual({ ids: ['first'] }),
  );
});

test('Mark all as read works offline', async () => {
  const { backend } = await renderWithAlerts(InboxScreen);
  const markAllButton = await screen.findByRole('button', { name: 'Mark all as read' });
  await act(async () => backend.setOnline(false));

  fireEvent.press(markAllButton);

  expect(await screen.findByRole('button', { name: /^Luis Ortega assigned you/ })).toBeTruthy();
});

test('a tap on the push that started the app opens its item', async () => {
  const backend = createFakeBackend().seed({ projects: [buildProject()], items: [item] });
  const services = createFakeServices({ backend });
  services.push.launchResponse = { alert: reminderAlert, action: 'open' };

  render(
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>,
  );

  expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeTruthy();
});

test('a tap on a push keeps the comment typed on another item', async () => {
  const otherItem = buildItem({ title: 'Hire a van' });
  const items = [item, otherItem];
  const backend = createFakeBackend().seed({ projects: [buildProject()], items });
  const services = createFakeServices({ backend });
  services.push.launchResponse = { alert: reminderAlert, action: 'open' };
  render(
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>,
  );
  await fillField('Write a comment', 'A long thought');

  const alert = { ...reminderAlert, itemId: otherItem.id };
  await act(async () => services.push.respond({ alert, action: 'open' }));
  await screen.findByText('Hire a van');
  await pressControl('Back');

  expect(await screen.findByLabelText('Write a comment')).toHaveDisplayValue('A long thought');
});

test('Done on a reminder completes its item', async () => {
  const { backend, push } = await renderWithAlerts(AccountEffects);

  await act(async () => push.respond({ alert: reminderAlert, action: 'done' }));

  await waitFor(() => expect(backend.items.get(item.id).status).toBe('completed'));
});

test('Snooze on a reminder schedules another one, also offline', async () => {
  const { backend, push } = await renderWithAlerts(AccountEffects);
  await act(async () => backend.setOnline(false));

  await act(async () => push.respond({ alert: reminderAlert, action: 'snooze' }));

  await waitFor(() =>
    expect([...push.scheduledAlerts.values()]).toMatchObject([{ alert: subject }]),
  );
});

test('with permission denied, the settings say how to turn push on', async () => {
  await renderWithAlerts(NotificationSettingsScreen, createFakePush('denied'));

  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(screen.getByText(/Your inbox still records every alert/)).toBeTruthy();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('turning a kind off mutes it on the server', async () => {
  const { backend } = await renderWithAlerts(NotificationSettingsScreen);
  backend.on('PATCH /notification-settings', ({ body }) => body);

  fireEvent.press(await screen.findByRole('switch', { name: /Comments/ }));

  await waitFor(() =>
    expect(backend.getRequests('PATCH /notification-settings')[0].body.mutedKinds).toEqual([
      'commented',
    ]),
  );
});
