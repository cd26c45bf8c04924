import { buildIntegration, buildOverview } from '../../test/integrationBuilders';
import { createAccount, getRelativeDate } from '../support/accounts';
import { getPreviewUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { getProviderCard, grantPro, openIntegrations } from '../support/integrations';
import { confirmDialog, getButton } from '../support/items';
import { goOffline } from '../support/offline';
import { captureScreen } from '../support/screenshots';

const OVERVIEW_URL = '**/api/v1/projects/*/integrations';
const headers = { 'Access-Control-Allow-Origin': '*' };

const getPastTime = (minuteCount: number) =>
  new Date(Date.now() - minuteCount * 60_000).toISOString();

/** Opens a phone whose provider states come from `showOverview`, since few can be caused on demand. */
async function setUpProject(openPhone) {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  const buildOwn = (kind, overrides = {}) =>
    buildIntegration({
      id: kind,
      kind,
      projectId: project.id,
      installedBy: ana.user,
      ...overrides,
    });

  async function showOverview(fields) {
    await page.route(OVERVIEW_URL, (route) =>
      route.fulfill({ headers, json: buildOverview(fields) }),
    );
    const response = page.waitForResponse(OVERVIEW_URL);
    await openIntegrations(page, project.id);
    await response;
  }
  return { ana, project, page, buildOwn, showOverview };
}

test('integrations', async ({ openPhone }) => {
  const { page, project, buildOwn, showOverview } = await setUpProject(openPhone);

  const stalledRoutes = [];
  await page.route(OVERVIEW_URL, (route) => void stalledRoutes.push(route));
  await openIntegrations(page, project.id);
  await captureScreen(page, 'integrations/list-loading');
  await page.route(OVERVIEW_URL, (route) => route.abort());
  await Promise.allSettled(stalledRoutes.map((route) => route.abort()));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'integrations/list-error');

  const slack = buildOwn('slack', {
    target: { id: 'C1', name: 'fair-crew' },
    itemType: 'task',
    lastSyncAt: getPastTime(0),
  });
  const states = {
    'needs-pro': { hasEntitlement: false },
    'no-permission': { provider: { isPermitted: false } },
    unavailable: { provider: { isAvailable: false } },
    connected: {
      integrations: [
        buildOwn('google_calendar', { lastSyncAt: getPastTime(2) }),
        buildOwn('outlook_calendar', {
          state: 'error',
          errorReason: 'grant_revoked',
          lastSyncAt: getPastTime(3000),
        }),
        slack,
      ],
    },
    problems: {
      integrations: [
        buildOwn('google_calendar', {
          errorReason: 'provider_unavailable',
          target: {
            id: 'long',
            name: 'Spring Fair, volunteers and stallholders of the whole north district',
          },
        }),
        buildOwn('google_calendar', {
          id: 'luis',
          installedBy: { id: 'luis', displayName: 'Luis Ortega' },
          isSyncing: true,
        }),
        buildOwn('outlook_calendar', { state: 'needs_target', target: undefined }),
        { ...slack, errorReason: 'target_forbidden' },
      ],
    },
  };
  for (const [name, fields] of Object.entries(states)) {
    await showOverview(fields);
    await captureScreen(page, `integrations/list-${name}`);
  }

  await getProviderCard(page, 'Outlook Calendar')
    .getByRole('button', { name: 'Disconnect' })
    .click();
  await captureScreen(page, 'integrations/disconnect');
  await confirmDialog(page, 'Cancel');
  await goOffline(page);
  await captureScreen(page, 'integrations/list-offline');
});

test('target pickers', async ({ openPhone }) => {
  const { page, buildOwn, showOverview } = await setUpProject(openPhone);
  const namesByKind = {
    google_calendar: ['ana@example.com', 'Family', 'Parents’ association'],
    slack: ['announcements', 'fair-crew', 'general', 'stallholders'],
    dropbox: ['/Photos', '/School', '/Work'],
  };
  await page.route('**/integrations/*/targets*', (route) => {
    const { pathname, searchParams } = new URL(route.request().url());
    const names = searchParams.has('parentId') ? [] : namesByKind[pathname.split('/').at(-2)];
    if (!names)
      return route.fulfill({ headers, status: 502, json: { code: 'provider_unavailable' } });
    return route.fulfill({ headers, json: { data: names.map((name) => ({ id: name, name })) } });
  });
  const kinds = [...Object.keys(namesByKind), 'outlook_calendar'];
  await showOverview({
    integrations: kinds.map((kind) => buildOwn(kind, { state: 'needs_target', target: undefined })),
  });
  const openPicker = (name) =>
    getProviderCard(page, name).getByRole('button', { name: 'Choose' }).click();

  await openPicker('Google Calendar');
  await captureScreen(page, 'integrations/calendar');
  await page.getByRole('radio', { name: 'Family' }).click();
  await getButton(page, 'Start syncing').click();
  await captureScreen(page, 'integrations/calendar-existing');
  await confirmDialog(page, 'Cancel');
  await getButton(page, 'Back').click();

  await openPicker('Outlook Calendar');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'integrations/calendar-error');
  await getButton(page, 'Back').click();

  await openPicker('Slack');
  await page.getByRole('radio', { name: '#fair-crew' }).click();
  await captureScreen(page, 'integrations/channel');
  await page.getByRole('textbox', { name: 'Channel' }).fill('budget');
  await captureScreen(page, 'integrations/channel-no-matches');
  await getButton(page, 'Back').click();

  await openPicker('Dropbox');
  await captureScreen(page, 'integrations/folder');
  await getButton(page, 'School').click();
  await captureScreen(page, 'integrations/folder-empty');
  await getButton(page, 'New folder').click();
  await captureScreen(page, 'integrations/folder-new');
});

test('paywall', async ({ openPhone }) => {
  const ana = await createAccount();
  const page = await openPhone(ana);
  async function capturePaywall(name, expectedText) {
    await page.goto(`${getPreviewUrl()}/subscription`);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `subscription/${name}`);
  }
  const failChecks = () => page.route('**/api/v1/subscription', (route) => route.abort());

  await failChecks();
  await capturePaywall('error', 'Couldn’t check your subscription');
  await page.unrouteAll();
  await capturePaywall('free', 'You’re on Free');
  await grantPro(ana, getRelativeDate(-3));
  await capturePaywall('expired', 'Expired');
  await grantPro(ana, getRelativeDate(365));
  await capturePaywall('pro', 'Active');
  await failChecks();
  await capturePaywall('check-failed', 'last known plan');
});

test('crash notice', async ({ openPhone }) => {
  const { page, project } = await setUpProject(openPhone);
  await page.route(OVERVIEW_URL, (route) =>
    route.fulfill({ headers, json: { integrations: [], providers: null } }),
  );

  await page.goto(`${getPreviewUrl()}/projects/${project.id}/integrations`);

  await expect(getButton(page, 'Restart Tercet')).toBeVisible();
  await captureScreen(page, 'integrations/crash');
});
