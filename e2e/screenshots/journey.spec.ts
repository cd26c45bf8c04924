import type { Page } from '@playwright/test';

import { createUniqueEmail } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { attachFiles, openItem, pdfFile, sendComment } from '../support/items';
import { openProject, openTab } from '../support/navigation';
import { closeSheet, getTitleInput, searchFor, typeInQuickAdd } from '../support/planning';
import { chooseFromProjectMenu, pressButton, signUp } from '../support/projects';
import { getEditorFrame, getNoteText } from '../support/quickNotes';
import { captureScreen, waitUntilSnackbarHides } from '../support/screenshots';

const PROJECT_NAME =
  'Saint Bartholomew’s neighbourhood spring fair, raffle and charity auction, 2027';
const LONG_TITLE = 'Agree the safety plan with the council, the school and every stallholder. '
  .repeat(3)
  .slice(0, 200)
  .trim();
const TASK_TITLE = 'Book the hall';

async function createProject(page: Page) {
  await pressButton(page, 'Create project');
  await page.getByRole('textbox', { name: 'Name' }).fill(PROJECT_NAME);
  await page.getByRole('textbox', { name: 'Description' }).fill('Stalls, permits and volunteers');
  await captureScreen(page, 'journey/02-project-form');
  await pressButton(page, 'Save');
  await captureScreen(page, 'journey/03-items-empty');
}

async function invitePeople(page: Page, emails: string[]) {
  await openTab(page, 'People');
  await pressButton(page, 'Invite');
  await page.getByRole('textbox', { name: 'Email addresses' }).fill(emails.join(', '));
  await pressButton(page, 'Send invitations');
  await expect(page.getByText('Invited', { exact: true })).toHaveCount(emails.length);
  await captureScreen(page, 'journey/04-people-invited');
}

async function addItems(page: Page) {
  await openTab(page, 'Items');
  await typeInQuickAdd(page, `${LONG_TITLE} tomorrow @Luis @Marta`);
  await pressButton(page, 'Add task');
  await page.getByRole('radio', { name: 'Event' }).click();
  await getTitleInput(page).fill('Site walk tomorrow 10am to 11am @Ana @Luis @Marta');
  await pressButton(page, 'Add event');
  await page.getByRole('radio', { name: 'Note' }).click();
  await getTitleInput(page).fill('Parking rules from the school today @Luis');
  await pressButton(page, 'Add note');
  await page.getByRole('radio', { name: 'Task' }).click();
  await getTitleInput(page).fill(`${TASK_TITLE} today @Luis #venue`);
  await pressButton(page, 'New tag “venue”');
  await captureScreen(page, 'journey/06-quick-add');

  await pressButton(page, 'More details');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('textbox', { name: 'Details' }).fill('Ask for the side room too.');
  await attachFiles(page, [pdfFile]);
  await page.getByRole('textbox', { name: 'New step' }).fill('Compare the rates');
  await pressButton(page, 'Add step');
  await page.getByRole('textbox', { name: 'New step' }).fill('Pay the deposit');
  await captureScreen(page, 'journey/07-editor-new');
  await pressButton(page, 'Save');
  await page.getByText('0/2').waitFor();
  await captureScreen(page, 'journey/08-items');
}

async function completeTask(page: Page) {
  await openTab(page, 'Inbox');
  await captureScreen(page, 'journey/09-inbox');
  await openTab(page, 'Focus');
  await captureScreen(page, 'journey/10-focus');
  await openItem(page, TASK_TITLE);
  await captureScreen(page, 'journey/11-detail');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'journey/12-editor-existing');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Mark complete');
  await waitUntilSnackbarHides(page, 'Undo');
  await sendComment(page, 'Booked. The caretaker has the keys.');
  await captureScreen(page, 'journey/13-thread');
}

async function writeHandbook(page: Page) {
  await openTab(page, 'Quick notes');
  await pressButton(page, 'New quick note');
  const editor = getEditorFrame(page);
  await editor.getByRole('textbox', { name: 'Title' }).fill('Volunteer handbook');
  await getNoteText(editor).fill('Arrive by 8:00 and sign in at the main gate.');
  await page.getByText('Saved just now').waitFor();
  await pressButton(page, 'Share');
  await captureScreen(page, 'journey/14-sharing');
  await closeSheet(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'journey/15-quick-notes');
}

async function reviewProject(page: Page) {
  await openTab(page, 'Calendar');
  await captureScreen(page, 'journey/16-calendar');
  await openTab(page, 'People');
  await captureScreen(page, 'journey/17-people');
  await chooseFromProjectMenu(page, 'Integrations');
  await captureScreen(page, 'journey/18-integrations');
  await pressButton(page, 'Back');
  await pressButton(page, 'Search');
  await searchFor(page, 'the');
  await captureScreen(page, 'journey/19-search');
}

test('three people plan a fair, from sign-up to the end', async ({ openPhone }) => {
  test.slow();
  const [ana, luis, marta] = [await openPhone(), await openPhone(), await openPhone()];
  const [luisEmail, martaEmail] = [createUniqueEmail('luis'), createUniqueEmail('marta')];

  await captureScreen(ana, 'journey/01-sign-in');
  await signUp(ana, createUniqueEmail('ana'), 'Ana Moreno');
  await createProject(ana);
  await invitePeople(ana, [luisEmail, martaEmail]);

  await signUp(luis, luisEmail, 'Luis Ortega');
  await signUp(marta, martaEmail, 'Marta Fernández de Córdoba y Villanueva');
  await captureScreen(marta, 'journey/05-invitation');
  await pressButton(luis, 'Accept');
  await pressButton(marta, 'Accept');
  await expect(ana.getByText('Private · 3 people').first()).toBeVisible();

  await addItems(ana);
  await completeTask(luis);
  await writeHandbook(ana);
  await reviewProject(ana);

  await captureScreen(marta, 'journey/20-projects');
  await pressButton(marta, 'Settings');
  await captureScreen(marta, 'journey/21-settings');
  await pressButton(marta, 'Back');
  await openProject(marta, PROJECT_NAME);
  await chooseFromProjectMenu(marta, 'Leave project');
  await captureScreen(marta, 'journey/22-leave');
});
