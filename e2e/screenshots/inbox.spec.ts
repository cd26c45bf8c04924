import { createIdParams } from '../../dev/demo/Account';
import { createAccount, getRelativeDate } from '../support/accounts';
import { getPreviewUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openProject, openTab, signIn } from '../support/navigation';
import { enablePush, goOffline, goOnline, refuseWrites, renameItem } from '../support/offline';
import { stallRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const LONG_TITLE = 'Confirm the stall layout with the council, the fire officer and the school '
  .repeat(3)
  .slice(0, 200);

test('inbox with alerts', async ({ openPhone }) => {
  const [ana, luis, marta] = await Promise.all(
    ['Ana Moreno', 'Luis Ortega', 'Marta Kim'].map((name) => createAccount(name)),
  );
  const project = await ana.createProject({ name: 'Spring Fair', visibility: 'transparent' }, [
    luis,
    marta,
  ]);
  const createOwnItem = (title) => ana.createItem(project, { title, assigneeIds: [ana.id] });
  await luis.createItem(project, { title: LONG_TITLE, assigneeIds: [ana.id] });
  await marta.invite(await marta.createProject({ name: 'Book club' }), ana.email);
  await marta.updateItem(await createOwnItem('Site walk'), { dueAt: getRelativeDate(2, '10:00') });
  await luis.updateItem(await createOwnItem('Order raffle tickets'), { status: 'completed' });
  await ana.api.POST('/notifications/read', { body: {} });
  const layout = await createOwnItem('Confirm the stall layout');
  await marta.createComment(layout, '@Ana Moreno the bakery needs a power point.', [ana.id]);
  await luis.createItem(project, { title: 'Pay the marquee deposit', assigneeIds: [ana.id] });
  const body = { fireAt: new Date(Date.now() + 5000).toISOString() };
  await ana.api.POST('/items/{id}/reminders', { ...createIdParams(layout), body });
  const page = await openPhone(ana);

  await openTab(page, 'Inbox');
  await expect(page.getByRole('button', { name: /^Unread, Reminder/ })).toBeVisible();
  await captureScreen(page, 'inbox/inbox-permission');
  await enablePush(page);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox/inbox');
  await goOffline(page);
  await page.getByRole('button', { name: /assigned you Confirm/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'inbox/inbox-offline');
});

test('inbox without alerts', async ({ openPhone }) => {
  const ana = await createAccount();
  const page = await openPhone();
  const failRequests = await stallRequests(page, '**/api/v1/notifications');
  await signIn(page, ana);

  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox/inbox-loading');
  failRequests();
  await expect(page.getByText('Couldn’t load your inbox')).toBeVisible();
  await captureScreen(page, 'inbox/inbox-error');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await enablePush(page);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox/inbox-empty');
});

test('notification settings', async ({ openPhone }) => {
  const page = await openPhone(await createAccount());

  for (const permission of ['denied', 'undetermined', 'granted']) {
    await page.evaluate(
      (value) => localStorage.setItem('tercet.pushPermission', value),
      permission,
    );
    await page.goto(`${getPreviewUrl()}/notification-settings`);
    await expect(page.getByRole('switch', { name: 'Reminders' })).toBeVisible();
    await captureScreen(page, `inbox/settings-${permission}`);
  }
  await page.context().setOffline(true);
  await captureScreen(page, 'inbox/settings-offline');
});

test('pending changes', async ({ openPhone }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const [refused, failing] = await Promise.all(
    ['Order tickets', 'Call the plumber', 'Print posters'].map((title) =>
      ana.createItem(project, { title }),
    ),
  );
  const page = await openPhone(ana);
  await page.goto(`${getPreviewUrl()}/pending-changes`);
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await captureScreen(page, 'sync/pending-empty');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openProject(page, 'Spring Fair');
  await refuseWrites(page, `**/items/${failing.id}`, 500, 'internal_error');

  await goOffline(page);
  await renameItem(page, 'Order tickets', 'Order 500 raffle tickets from the printer on Mill Lane');
  await page.getByRole('checkbox', { name: 'Complete Call the plumber' }).click();
  await captureScreen(page, 'sync/banner-offline');
  await ana.api.DELETE('/items/{id}', createIdParams(refused));
  await goOnline(page);
  await expect(page.getByText('A change wasn’t saved.')).toBeVisible();
  await captureScreen(page, 'sync/banner-refused');
  await expect(page.getByText('2 changes couldn’t be saved.').last()).toBeVisible({
    timeout: 60_000,
  });

  await refuseWrites(page, '**/api/v1/items/*', 503, 'unavailable');
  await renameItem(page, 'Print posters', LONG_TITLE);
  await page.getByRole('button', { name: 'Review' }).click();
  await captureScreen(page, 'sync/pending');
  await page.getByRole('button', { name: 'Discard' }).first().click();
  await captureScreen(page, 'sync/pending-discard');
});
