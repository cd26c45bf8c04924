import { createIdParams } from '../../dev/demo/Account';
import { createAccount, getRelativeDate } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  confirmDialog,
  createSharedItem,
  getButton,
  getItemRow,
  openItem,
  openItemInProject,
  openNewItemEditor,
  startDrag,
} from '../support/items';
import { openProject, openTab } from '../support/navigation';
import { getChip } from '../support/planning';
import { chooseFromProjectMenu } from '../support/projects';

test('acceptance 6: marking an assigned note as read alerts the owner', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem({ type: 'note', title: 'Parking rules' });
  const [ownerPage, contributorPage] = await Promise.all([openPhone(ana), openPhone(luis)]);
  await openItemInProject(contributorPage, 'Parking rules');

  await getButton(contributorPage, 'Mark as read').click();

  await expect(contributorPage.getByText('Read by you')).toBeVisible();
  await expect.poll(async () => (await ana.getItem(item)).status).toBe('read');
  await openTab(ownerPage, 'Inbox');
  await expect(ownerPage.getByRole('button', { name: /Luis.*read.*Parking rules/ })).toBeVisible();
});

test('acceptance 7: an event that ends before it starts cannot be saved', async ({ openPhone }) => {
  const ana = await createAccount();
  const project = await ana.createProject({ name: 'Spring Fair' });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await openNewItemEditor(page, 'Event');
  await page.getByRole('textbox', { name: 'Title' }).fill('Site walk');

  await page.getByLabel('Start time').fill('10:00');
  await page.getByLabel('End time').fill('09:00');
  await getButton(page, 'Save').click();

  await expect(page.getByRole('alert')).toHaveText('The end can’t be before the start.');
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Site walk');
  expect(await ana.listItems(project)).toEqual([]);
});

const itemTypes = [
  { label: 'Task', type: 'task', statusAction: 'Mark complete', doneStatus: 'completed' },
  { label: 'Event', type: 'event', statusAction: 'Mark complete', doneStatus: 'completed' },
  { label: 'Note', type: 'note', statusAction: 'Mark as read', doneStatus: 'read' },
] as const;

for (const { label, type, statusAction, doneStatus } of itemTypes) {
  test(`an item of type ${type} is added, edited, marked and deleted`, async ({ openPhone }) => {
    const ana = await createAccount();
    const project = await ana.createProject({ name: 'Spring Fair' });
    const listItems = () => ana.listItems(project);
    const page = await openPhone(ana);
    await openProject(page, 'Spring Fair');

    await openNewItemEditor(page, label);
    await page.getByRole('textbox', { name: 'Title' }).fill('Marquee');
    await getButton(page, 'Save').click();
    await expect.poll(listItems).toMatchObject([{ type, title: 'Marquee' }]);

    await openItem(page, 'Marquee');
    await getButton(page, 'Edit').click();
    await page.getByRole('textbox', { name: 'Details' }).fill('Ten by six metres');
    await getButton(page, 'Save').click();
    await getButton(page, statusAction).click();
    await expect.poll(listItems).toMatchObject([{ body: 'Ten by six metres', status: doneStatus }]);

    await getButton(page, 'More actions').click();
    await getButton(page, `Delete ${type}`).click();
    await confirmDialog(page, 'Delete');
    await expect.poll(listItems).toEqual([]);
    await expect(page.getByRole('heading', { name: 'Nothing here yet' })).toBeVisible();
  });
}

test('Undo brings a deleted item back', async ({ openPhone }) => {
  const { ana, project } = await createSharedItem();
  const page = await openPhone(ana);
  await openItemInProject(page);
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete task').click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('Deleted “Book the hall”')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getItemRow(page, 'Book the hall')).toBeVisible();
  await expect.poll(() => ana.listItems(project)).toHaveLength(1);
});

test('a deleted item is restored from Recently deleted', async ({ openPhone }) => {
  const { ana, project, item } = await createSharedItem();
  await ana.api.DELETE('/items/{id}', createIdParams(item));
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');
  await chooseFromProjectMenu(page, 'Recently deleted');

  await getButton(page, 'Restore Book the hall').click();

  await expect(page.getByRole('heading', { name: 'Nothing to restore' })).toBeVisible();
  await expect.poll(() => ana.listItems(project)).toHaveLength(1);
});

test('a swipe reschedules an item and keeps its time', async ({ openPhone }) => {
  const { ana, item } = await createSharedItem({ dueAt: getRelativeDate(-3, '17:00') });
  const page = await openPhone(ana);
  await openProject(page, 'Spring Fair');

  const endDrag = await startDrag(page, getItemRow(page, 'Book the hall'), { x: -150, y: 0 });
  await endDrag();
  await getButton(page, 'Tomorrow').click();

  await expect(getItemRow(page, 'Book the hall')).toContainText('Tomorrow, 17:00');
  await expect
    .poll(async () => Date.parse((await ana.getItem(item)).dueAt!))
    .toBe(Date.parse(getRelativeDate(1, '17:00')));
});

test('completing a repeating task creates the next, and reopening removes it', async ({
  openPhone,
}) => {
  const { ana, project, item } = await createSharedItem({
    dueAt: getRelativeDate(0),
    allDay: true,
  });
  const page = await openPhone(ana);
  await openItemInProject(page);
  await getButton(page, 'Repeat: Never').click();
  await page.getByRole('radio', { name: 'Daily' }).click();
  await getButton(page, 'Back').click();

  await page.getByRole('checkbox', { name: 'Complete Book the hall' }).click();
  await expect(getItemRow(page, 'Book the hall')).toContainText('Tomorrow');
  await getChip(page, 'All').click();
  await page.getByRole('checkbox', { name: 'Complete Book the hall', checked: true }).click();

  await expect.poll(() => ana.listItems(project)).toMatchObject([{ id: item.id, status: 'open' }]);
  await expect(getItemRow(page, 'Book the hall')).toHaveText([/Today/]);
});

test('two people’s checklist edits combine', async ({ openPhone }) => {
  const { ana, luis, item } = await createSharedItem();
  const getChecklist = async () => (await luis.getItem(item)).checklist;
  const page = await openPhone(ana);
  await openItemInProject(page);
  for (const text of ['Call', 'Sign', 'Pay']) {
    await page.getByRole('textbox', { name: 'New step' }).fill(text);
    await page.keyboard.press('Enter');
  }
  await expect.poll(getChecklist).toHaveLength(3);
  const [call] = await getChecklist();

  await luis.updateItem(item, {
    checklistOperations: [{ kind: 'update', id: call!.id, done: true }],
  });
  await page.getByRole('checkbox', { name: 'Pay' }).click();
  const endDrag = await startDrag(page, page.getByTestId('drag-handle').last(), { x: 0, y: -95 });
  await endDrag();
  await getButton(page, 'Edit Sign').click();
  await getButton(page, 'Delete step').click();

  await expect.poll(getChecklist).toMatchObject([
    { text: 'Pay', done: true },
    { text: 'Call', done: true },
  ]);
  await expect(page.getByText('2 of 2', { exact: true })).toBeVisible();
});
