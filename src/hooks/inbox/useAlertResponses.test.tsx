import { act, render, screen, waitFor } from '@testing-library/react-native';

import { buildItem, buildProject } from '../../../test/builders';
import { createFakeBackend } from '../../../test/fakeBackend';
import { createFakePush } from '../../../test/fakePush';
import { createFakeServices } from '../../../test/fakeServices';
import { fillField, pressControl } from '../../../test/interactions';
import { renderScreen } from '../../../test/renderScreen';
import { AppProviders } from '../../AppProviders';
import { AccountEffects } from '../../components/sync/AccountEffects';
import { AppNavigation } from '../../navigation/AppNavigation';

const item = buildItem();
const otherItem = buildItem({ title: 'Hire a van' });
const subject = { projectId: item.projectId, itemId: item.id };
const reminderAlert = { ...subject, alertId: 'reminder:1:2', kind: 'reminder', title: item.title };

// The tab navigator sets state from a timer, which with real timers can fire outside `act`.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createBackend() {
  const backend = createFakeBackend().seed({
    projects: [buildProject()],
    items: [item, otherItem],
  });
  backend.on('POST /notifications/read', () => ({ unreadCount: 0 }));
  return backend;
}

function launchAppByAlert() {
  const services = createFakeServices({ backend: createBackend() });
  services.push.launchResponse = { alert: reminderAlert, action: 'open' };
  render(
    <AppProviders services={services}>
      <AppNavigation />
    </AppProviders>,
  );
  return services;
}

async function renderAccountEffects() {
  const backend = createBackend();
  const push = createFakePush('granted');
  await renderScreen(AccountEffects, { backend, services: { push } });
  return { backend, push };
}

test('a tap on the push that started the app opens its item', async () => {
  launchAppByAlert();

  expect(await screen.findByRole('button', { name: 'Mark complete' })).toBeOnTheScreen();
});

test('a tap on a push keeps the comment typed on another item', async () => {
  const { push } = launchAppByAlert();
  await fillField('Write a comment', 'A long thought');

  const alert = { ...reminderAlert, itemId: otherItem.id };
  await act(async () => push.respond({ alert, action: 'open' }));
  await screen.findByText('Hire a van');
  await pressControl('Back');

  expect(await screen.findByLabelText('Write a comment')).toHaveDisplayValue('A long thought');
});

test('Done on a reminder completes its item', async () => {
  const { backend, push } = await renderAccountEffects();

  await act(async () => push.respond({ alert: reminderAlert, action: 'done' }));

  await waitFor(() => expect(backend.items.get(item.id).status).toBe('completed'));
});

test('Snooze on a reminder schedules another one, also offline', async () => {
  const { backend, push } = await renderAccountEffects();
  await act(async () => backend.setOnline(false));

  await act(async () => push.respond({ alert: reminderAlert, action: 'snooze' }));

  await waitFor(() =>
    expect([...push.scheduledAlerts.values()]).toMatchObject([{ alert: subject }]),
  );
});
