import type { Page } from '@playwright/test';

import { createAccount, getRelativeDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { openProject, openTab } from '../support/navigation';
import { closeSheet, getChip, getTitleInput, searchFor, typeInQuickAdd } from '../support/planning';

async function createSpringFair() {
  const ana = await createAccount('Ana Moreno');
  const luis = await createAccount('Luis Ortega');
  const project = await ana.createProject({ name: 'Spring Fair' }, [luis]);
  const venue = await ana.createTag(project, 'venue');
  return { ana, luis, project, venue };
}

async function saveVenueFilter(page: Page, name: string, scope: 'Personal' | 'Project') {
  await page.getByRole('button', { name: 'New filter' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('checkbox', { name: 'Tasks' }).click();
  await page.getByRole('checkbox', { name: 'venue', exact: true }).click();
  await page.getByRole('radio', { name: scope }).click();
  await expect(page.getByText('1 Tak matches')).toBeVisible();
  await page.getByRole('button', { name: 'Save' }).click();
}

test('acceptance 8: a contributor sees a project filter but not a personal one', async ({
  openPhone,
}) => {
  const { ana, luis, project, venue } = await createSpringFair();
  await ana.createItem(project, { title: 'Book the hall', tagIds: [venue.id] });
  await ana.createItem(project, { title: 'Print the posters' });
  const ownerPhone = await openPhone(ana);
  await openProject(ownerPhone, 'Spring Fair');
  await getChip(ownerPhone, 'Filters').click();

  await saveVenueFilter(ownerPhone, 'My venue list', 'Personal');
  await saveVenueFilter(ownerPhone, 'Team venue list', 'Project');

  const contributorPhone = await openPhone(luis);
  await openProject(contributorPhone, 'Spring Fair');
  await getChip(contributorPhone, 'Filters').click();
  await expect(
    contributorPhone.getByRole('button', { name: 'Team venue list Tasks · #venue' }),
  ).toBeVisible();
  await expect(contributorPhone.getByText('My venue list')).toHaveCount(0);
});

test('Focus gathers every project, moves overdue tasks and ends all done', async ({
  openPhone,
}) => {
  const { ana, project } = await createSpringFair();
  const home = await ana.createProject({ name: 'Home' });
  const overdueTask = await ana.createItem(home, {
    title: 'Renew the insurance',
    dueAt: getRelativeDate(-2, '17:00'),
  });
  await ana.createItem(project, {
    title: 'Book the hall',
    dueAt: getRelativeDate(0),
    allDay: true,
  });
  const page = await openPhone(ana);
  await openTab(page, 'Focus');
  await expect(page.getByText('2 to do · 0 done')).toBeVisible();

  await page.getByRole('button', { name: 'Move to today' }).click();
  await page.getByRole('checkbox', { name: 'Complete Book the hall' }).click();
  await page.getByRole('checkbox', { name: 'Complete Renew the insurance' }).click();

  await expect(page.getByText('All done for today')).toBeVisible();
  await expect.poll(async () => (await ana.getItem(overdueTask)).status).toBe('completed');
  const { dueAt } = await ana.getItem(overdueTask);
  expect(new Date(dueAt!)).toEqual(new Date(getRelativeDate(0, '17:00')));
});

test('the default filter matches tags by name across projects, and Focus counts what it hides', async ({
  openPhone,
}) => {
  const { ana, project, venue } = await createSpringFair();
  const home = await ana.createProject({ name: 'Home' });
  const homeVenue = await ana.createTag(home, 'Venue');
  const dueToday = { dueAt: getRelativeDate(0), allDay: true };
  await ana.createItem(home, { title: 'Clear the garage', tagIds: [homeVenue.id], ...dueToday });
  await ana.createItem(project, { title: 'Print the posters', ...dueToday });
  await ana.api.POST('/filters', {
    body: { projectId: project.id, scope: 'personal', name: 'Venues', tagIds: [venue.id] },
  });
  const page = await openPhone(ana);
  await openTab(page, 'Focus');

  await page.getByRole('button', { name: 'Filter: My items' }).click();
  await page.getByRole('radio', { name: 'Venues' }).click();

  await expect(page.getByText('“Venues” hides 1 Tak')).toBeVisible();
  await expect(page.getByText('Clear the garage')).toBeVisible();
  await expect(page.getByText('Print the posters')).toBeHidden();
});

test('a tap on a calendar day creates an event on that day', async ({ openPhone }) => {
  const { ana, project } = await createSpringFair();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openTab(page, 'Calendar');
  await page.getByRole('button', { name: 'Next month' }).click();

  await page.getByRole('button', { name: / 15 .*nothing planned/ }).click();
  await getTitleInput(page).fill('Stallholder briefing');
  await page.getByRole('button', { name: 'Add event' }).click();
  await closeSheet(page);

  await expect(page.getByRole('button', { name: / 15 .*1 event/ })).toBeVisible();
  await expect
    .poll(() => ana.listItems(project))
    .toMatchObject([
      { type: 'event', allDay: true, startAt: expect.stringContaining('-15T00:00') },
    ]);
});

test('a swipe on the calendar changes the month and opens no day', async ({ openPhone }) => {
  const { ana } = await createSpringFair();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openTab(page, 'Calendar');
  const grid = (await page.getByRole('group', { name: 'Month' }).boundingBox())!;

  await page.mouse.move(300, grid.y + 100);
  await page.mouse.down();
  await page.mouse.move(60, grid.y + 100, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: 'Back to today' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('quick add sets the date, repeat, assignee and tag from one line', async ({ openPhone }) => {
  const { ana, luis, project, venue } = await createSpringFair();
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');

  await typeInQuickAdd(page, 'Collect the keys every week tomorrow 9am @Luis #venue');
  await expect(page.getByRole('button', { name: 'Remove Luis' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Remove venue' })).toBeVisible();
  await page.getByRole('button', { name: 'Add task' }).click();

  await expect.poll(() => ana.listItems(project)).toHaveLength(1);
  const [item] = await ana.listItems(project);
  expect(item).toMatchObject({
    title: 'Collect the keys',
    assigneeIds: [luis.id],
    tagIds: [venue.id],
    recurrence: { frequency: 'weekly', interval: 1 },
  });
  expect(new Date(item!.dueAt!)).toEqual(new Date(getRelativeDate(1, '09:00')));
});

test('search finds only visible items and comments', async ({ openPhone }) => {
  const { ana, luis, project } = await createSpringFair();
  const task = await ana.createItem(project, {
    title: 'Print the café menu',
    assigneeIds: [luis.id],
  });
  await ana.createComment(task, 'The menu needs cafe prices');
  await ana.createItem(project, { title: 'Secret café menu' });
  const page = await openPhone(luis);
  await page.getByRole('button', { name: 'Search' }).click();

  await searchFor(page, 'menu CAFE');
  await expect(page.getByText('The menu needs cafe prices')).toBeVisible();
  await expect(page.getByText('Secret café menu')).toBeHidden();
});

test('offline, search finds an item on the phone and says so', async ({ openPhone }) => {
  const { ana, project } = await createSpringFair();
  await ana.createItem(project, { title: 'Print the café menu' });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await page.getByText('Print the café menu').waitFor();
  await page
    .getByRole('button', { name: /^Search/ })
    .last()
    .click();
  await page.context().setOffline(true);

  await searchFor(page, 'cafe print');

  await expect(page.getByText('Searching this phone only')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Print the café menu' })).toBeVisible();
});
