import { createAccount, getRelativeDate } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import {
  connectCalendar,
  editRemoteEvent,
  getProviderCard,
  grantConsent,
  grantPro,
  listRemoteEvents,
  revokeProviderAccount,
} from '../support/integrations';
import { getButton, getItemRow, openNewItemEditor } from '../support/items';
import { openProject } from '../support/navigation';
import { chooseFromProjectMenu } from '../support/projects';

async function createProOwner() {
  const ana = await createAccount();
  await grantPro(ana);
  return { ana, project: await ana.createProject({ name: 'Spring Fair' }) };
}

async function openIntegrationsFromMenu(page) {
  await openProject(page, 'Spring Fair');
  await chooseFromProjectMenu(page, 'Integrations');
}

test('acceptance 10: an event reaches Google Calendar, and moving it there moves it here', async ({
  openPhone,
}) => {
  const { ana } = await createProOwner();
  const page = await openPhone(ana);
  await openIntegrationsFromMenu(page);
  await connectCalendar(page, 'Google Calendar', ana.email);
  await getButton(page, 'Back').click();

  await openNewItemEditor(page, 'Event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Site walk');
  await getButton(page, 'Save').click();
  await expect
    .poll(() => listRemoteEvents('google', ana.email))
    .toMatchObject([{ title: 'Site walk' }]);

  const [event] = await listRemoteEvents('google', ana.email);
  await editRemoteEvent('google', event, {
    start: getRelativeDate(3, '15:10'),
    end: getRelativeDate(3, '16:10'),
  });
  await expect(getItemRow(page, 'Site walk')).toContainText('15:10');
});

test('acceptance 12: without the permission, install buttons are disabled with an explanation', async ({
  openPhone,
}) => {
  const [ana, luis] = await Promise.all([createAccount(), createAccount('Luis Ortega')]);
  await grantPro(ana);
  await ana.createProject({ name: 'Spring Fair' }, [luis]);
  const page = await openPhone(luis);

  await openIntegrationsFromMenu(page);

  for (const name of ['Google Calendar', 'Outlook Calendar', 'Slack', 'Dropbox']) {
    await expect(getButton(page, `Connect ${name}`)).toBeDisabled();
  }
  await expect(getProviderCard(page, 'Google Calendar')).toContainText(
    'Only the project owner can allow you',
  );
});

test('withdrawn access shows a banner in the project, and reconnecting resumes sync', async ({
  openPhone,
}) => {
  const { ana, project } = await createProOwner();
  const page = await openPhone(ana);
  await openIntegrationsFromMenu(page);
  await connectCalendar(page, 'Outlook Calendar', ana.email);
  await getButton(page, 'Back').click();

  await revokeProviderAccount('outlook', ana.email);
  await ana.createItem(project, {
    type: 'event',
    title: 'Site walk',
    startAt: getRelativeDate(1, '10:00'),
  });
  await expect(page.getByText('Outlook Calendar stopped syncing.')).toBeVisible();
  await grantConsent(page, 'Reconnect', ana.email);

  await expect(page.getByText('Outlook Calendar stopped syncing.')).toBeHidden();
  await expect
    .poll(() => listRemoteEvents('outlook', ana.email))
    .toMatchObject([{ title: 'Site walk' }]);
});

test('an event added on the dev calendar page becomes an item', async ({ openPhone }) => {
  const { ana, project } = await createProOwner();
  const page = await openPhone(ana);
  await openIntegrationsFromMenu(page);
  await connectCalendar(page, 'Outlook Calendar', ana.email);

  await page.goto(`${getServerUrl()}/dev/providers/calendars`);
  const calendar = page.locator('section', { hasText: `Spring Fair (outlook, ${ana.email})` });
  const start = getRelativeDate(1, '10:00').slice(0, 16);
  await calendar.getByLabel('Title').fill('Site walk');
  await calendar.getByLabel('Start').fill(start);
  await calendar.getByLabel('End').fill(start);
  await calendar.getByRole('button', { name: 'Save' }).click();

  await expect.poll(() => ana.listItems(project)).toMatchObject([{ title: 'Site walk' }]);
});

test('a free owner upgrades from Integrations, and can then connect', async ({ openPhone }) => {
  const ana = await createAccount();
  await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  await openIntegrationsFromMenu(page);

  await getButton(page, 'Upgrade to connect Google Calendar').click();
  await getButton(page, 'Upgrade to Pro').click();
  await expect(page.getByText(/You have Pro until/)).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'Connect Google Calendar')).toBeEnabled();
});
