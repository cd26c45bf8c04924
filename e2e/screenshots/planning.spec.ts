import { randomUUID } from 'node:crypto';

import { createAccount, createDemo, getRelativeDate } from '../support/accounts';
import { captureAfter } from '../support/captureAfter';
import { test } from '../support/fixtures';
import { openProject, openTab } from '../support/navigation';
import { closeSheet, getChip, getTitleInput, searchFor, typeInQuickAdd } from '../support/planning';
import { pressButton } from '../support/projects';
import { stallRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const LONG_TITLE = 'Agree the revised layout with the council, the school and every stallholder '
  .repeat(3)
  .slice(0, 200)
  .trim();

test('focus', async ({ openPhone }) => {
  const { ana, springFair } = await createDemo();
  const tagIds = springFair.tags.filter(({ name }) => name === 'venue').map(({ id }) => id);
  await ana.api.POST('/filters', {
    body: { projectId: springFair.id, scope: 'project', name: 'Venue', tagIds },
  });
  const page = await openPhone(ana);
  await openTab(page, 'Focus');
  await captureAfter(page, 'Done today', 'focus/today');

  await typeInQuickAdd(page, 'Buy sun cream');
  await page.getByRole('button', { name: /^Project: / }).click();
  await captureScreen(page, 'quick-add/choose-project');
  await getTitleInput(page).fill('');
  await closeSheet(page);

  await pressButton(page, 'Filter: My items');
  await captureAfter(page, 'Show in Focus', 'focus/choose-filter');
  await page.context().setOffline(true);
  await page.getByRole('radio', { name: 'Venue' }).click();
  await page.getByRole('checkbox', { name: 'Complete Confirm the stall layout' }).click();
  await captureAfter(page, /“Venue” hides/, 'focus/filtered-offline');
});

test('focus without items', async ({ openPhone }) => {
  const sam = await createAccount('Sam Lee');
  const page = await openPhone(sam);
  await openTab(page, 'Focus');
  await captureAfter(page, 'Your day starts with a project', 'focus/no-projects');

  await sam.createProject({ name: 'Home' });
  const failRequests = await stallRequests(page, /v1\/focus/);
  await page.reload();
  await openTab(page, 'Focus');
  await captureScreen(page, 'focus/loading');
  failRequests();
  await captureAfter(page, 'Retry', 'focus/error');
  await page.unrouteAll();
  await pressButton(page, 'Retry');
  await captureAfter(page, 'Nothing to do today', 'focus/empty');

  await typeInQuickAdd(page, 'Water the seedlings');
  await pressButton(page, 'Add task');
  await closeSheet(page);
  await page.getByRole('checkbox', { name: 'Complete Water the seedlings' }).click();
  await captureAfter(page, 'All done for today', 'focus/all-done');
});

test('quick add', async ({ openPhone }) => {
  const page = await openPhone((await createDemo()).ana);
  await openProject(page, 'Spring Fair');
  await typeInQuickAdd(page, '');
  await captureScreen(page, 'quick-add/empty');
  await getTitleInput(page).fill('Collect the keys friday 9am @');
  await captureAfter(page, 'Luis Ortega', 'quick-add/suggestions');
  await getTitleInput(page).fill('Collect the keys friday 9am @Luis #venue');
  await captureScreen(page, 'quick-add/recognized');
  await pressButton(page, 'Add task');
  await captureAfter(page, /^Added/, 'quick-add/added');
  await pressButton(page, 'Date: none');
  await captureScreen(page, 'quick-add/choose-date');

  await getTitleInput(page).fill(`${LONG_TITLE} too every mon and thu 9am @Luis @Marta #venue`);
  await pressButton(page, 'Add task');
  await captureScreen(page, 'quick-add/too-long');
});

test('calendar', async ({ openPhone }) => {
  const { ana, springFair } = await createDemo();
  await ana.createItem(springFair, {
    type: 'event',
    title: 'Marquee hire',
    startAt: getRelativeDate(3),
    endAt: getRelativeDate(5),
    allDay: true,
  });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openTab(page, 'Calendar');
  await captureAfter(page, 'New event', 'calendar/month');
  await pressButton(page, /^Today, .* event/);
  await captureAfter(page, 'On this day', 'calendar/day');
  await closeSheet(page);

  await page.getByRole('checkbox', { name: 'Show tasks' }).click();
  await page.getByRole('radio', { name: 'Agenda' }).click();
  await captureScreen(page, 'calendar/agenda-with-tasks');
  if (test.info().project.name === 'small-phone') {
    await page.getByRole('radio', { name: 'Month' }).click();
    await pressButton(page, 'Show the whole month');
    await captureScreen(page, 'calendar/month-expanded');
  }
});

test('calendar without items', async ({ openPhone }) => {
  const sam = await createAccount('Sam Lee');
  await sam.createProject({ name: 'Home' });
  const page = await openPhone(sam);
  await openProject(page, 'Home');
  await openTab(page, 'Calendar');
  await captureAfter(page, /^Nothing in/, 'calendar/empty');

  const failRequests = await stallRequests(page, /items\?.*from=/);
  await pressButton(page, 'Next month');
  await captureScreen(page, 'calendar/loading');
  failRequests();
  await captureAfter(page, 'Retry', 'calendar/error');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await pressButton(page, 'Next month');
  await captureAfter(page, /Showing only/, 'calendar/offline');
});

test('filters', async ({ openPhone }) => {
  const { ana, luis, springFair } = await createDemo();
  const ownerPhone = await openPhone(ana);
  await openProject(ownerPhone, 'Spring Fair');
  await getChip(ownerPhone, 'Filters').click();
  await captureAfter(ownerPhone, 'No saved filters yet', 'filters/empty');
  await pressButton(ownerPhone, 'Create filter');
  await pressButton(ownerPhone, 'Save');
  await captureAfter(ownerPhone, 'Give the filter a name.', 'filters/editor-invalid');
  await ownerPhone.getByRole('textbox', { name: 'Name' }).fill('Venue tasks');
  await ownerPhone.getByRole('checkbox', { name: 'Tasks' }).click();
  await ownerPhone.getByRole('checkbox', { name: 'venue', exact: true }).click();
  await ownerPhone.getByRole('radio', { name: 'Project' }).click();
  await captureScreen(ownerPhone, 'filters/editor');
  await pressButton(ownerPhone, 'Save');

  const tag = await ana.createTag(springFair, 'raffle');
  await luis.api.POST('/filters', {
    body: { projectId: springFair.id, scope: 'personal', name: 'Raffle', tagIds: [tag.id] },
  });
  await ana.api.DELETE('/tags/{id}', { params: { path: { id: tag.id } } });
  const page = await openPhone(luis);
  await openProject(page, 'Spring Fair');
  await getChip(page, 'Filters').click();
  await pressButton(page, /^Venue tasks Tasks/);
  await captureAfter(page, /but not change it/, 'filters/editor-no-permission');
  await pressButton(page, 'Cancel');
  await pressButton(page, /^Raffle Matches nothing/);
  await captureAfter(page, /Choose other tags/, 'filters/editor-lost-tags');
  await pressButton(page, 'Cancel');
  await page.context().setOffline(true);
  await page.getByRole('switch', { name: 'Use Venue tasks in Focus' }).click();
  await captureAfter(page, 'Pending', 'filters/list-pending');
});

test('a filter that is deleted while it is open', async ({ openPhone }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await getChip(page, 'Filters').click();

  async function openNewFilter(name: string) {
    const id = randomUUID();
    await ana.api.POST('/filters', { body: { id, projectId: project.id, scope: 'project', name } });
    await pressButton(page, `${name} Everything`);
    return () => ana.api.DELETE('/filters/{id}', { params: { path: { id } } });
  }

  const deleteVenue = await openNewFilter('Venue');
  await deleteVenue();
  await captureAfter(page, 'This filter is gone', 'filters/editor-gone');
  await pressButton(page, 'Go back');

  const deleteBudget = await openNewFilter('Budget');
  await page.getByRole('checkbox', { name: 'Tasks' }).click();
  await deleteBudget();
  await captureAfter(page, /Save keeps your version/, 'filters/editor-gone-with-changes');
});

test('search', async ({ openPhone }) => {
  const { ana, springFair } = await createDemo();
  await ana.createItem(springFair, { title: LONG_TITLE });
  const page = await openPhone(ana);
  await pressButton(page, 'Search');
  await captureAfter(page, 'Find anything', 'search/initial');
  await searchFor(page, 'stall');
  await captureAfter(page, 'Quick notes', 'search/results');
  await searchFor(page, 'zeppelin');
  await captureAfter(page, 'No matches', 'search/no-matches');

  const failRequests = await stallRequests(page, /v1\/search/);
  await searchFor(page, 'poster');
  await captureScreen(page, 'search/loading');
  failRequests();
  await captureAfter(page, 'Retry', 'search/error');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await searchFor(page, 'the');
  await captureAfter(page, /You’re offline\. Searching/, 'search/offline');
});
