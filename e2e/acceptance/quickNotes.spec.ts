import type { Page } from '@playwright/test';

import { createIdParams } from '../../dev/demo/Account';
import { createAccount } from '../support/accounts';
import { getPreviewUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/navigation';
import {
  createHandbook,
  getEditorFrame,
  getNote,
  getNoteText,
  getShareUrl,
  moveCaretAfter,
  openNote,
  openNoteList,
} from '../support/quickNotes';

const editableByLink = {
  viewScope: 'link',
  editScope: 'link',
  contentHtml: '<p>Arrive by eight.</p><p>Bring water.</p>',
} as const;

/** Opens a note that anyone with the link can edit, on its owner's phone. */
async function openSharedNote(openPhone) {
  const { ana, note } = await createHandbook(editableByLink);
  const phone = await openPhone(ana);
  await openNoteList(phone);
  return { ana, note, phone, editor: await openNote(phone) };
}

test('acceptance 11: a note shared for viewing is readable and read-only when signed out', async ({
  openPhone,
  page: visitor,
}) => {
  const ana = await createAccount('Ana Moreno');
  await ana.createProject({ name: 'Spring Fair' });
  const phone = await openPhone(ana);
  await phone.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openNoteList(phone);
  await phone.getByRole('button', { name: 'Start a note' }).click();
  await getEditorFrame(phone).getByRole('textbox', { name: 'Title' }).fill('Handbook');
  await getNoteText(getEditorFrame(phone)).pressSequentially('Arrive by eight.');
  await phone.getByRole('button', { name: 'Share', exact: true }).click();
  await phone.getByRole('button', { name: 'Copy link' }).click();
  await phone.getByRole('button', { name: 'Turn on link' }).click();
  await expect(phone.getByText('Link copied')).toBeVisible();
  await expect(phone.getByText('Saved just now')).toBeVisible();

  await visitor.goto(await phone.evaluate(() => navigator.clipboard.readText()));

  await expect(visitor.getByRole('heading', { name: 'Handbook' })).toBeVisible();
  await expect(getNoteText(visitor)).toHaveText('Arrive by eight.');
  await expect(getNoteText(visitor)).toHaveAttribute('contenteditable', 'false');
  await expect(visitor.getByRole('toolbar')).toBeHidden();
  await expect(visitor.getByRole('status')).toHaveText('View only');
});

test('the app and a signed-out browser type at once, and both keep all text', async ({
  openPhone,
  page: visitor,
}) => {
  const { ana, note, phone, editor } = await openSharedNote(openPhone);
  await visitor.goto(getShareUrl(note));
  await moveCaretAfter(editor, 'Arrive by eight.');
  await moveCaretAfter(visitor, 'Bring water.');
  const memberText = ' Sign in at the main gate and collect your badge there.';
  const visitorText = ' Closed shoes are a must, and a hat helps in the sun.';

  // The typing spans several autosaves, so each side's changes arrive while the other types.
  await Promise.all([
    phone.keyboard.type(memberText, { delay: 100 }),
    visitor.keyboard.type(visitorText, { delay: 100 }),
  ]);

  const expected = [`Arrive by eight.${memberText}`, `Bring water.${visitorText}`];
  await expect(getNoteText(editor).locator('p')).toHaveText(expected);
  await expect(getNoteText(visitor).locator('p')).toHaveText(expected);
  expect((await getNote(ana, note)).excerpt).toBe(expected.join(' '));
});

test('a stale editor keeps the bold list that someone added meanwhile', async ({
  openPhone,
  page: visitor,
}) => {
  const { note, phone, editor } = await openSharedNote(openPhone);
  await phone.context().setOffline(true);
  await visitor.goto(getShareUrl(note));
  await moveCaretAfter(visitor, 'Bring water.');
  await visitor.keyboard.press('Enter');
  await visitor.getByRole('button', { name: 'Bulleted list' }).click();
  await visitor.getByRole('button', { name: 'Bold' }).click();
  await visitor.keyboard.type('Tent');
  await expect(visitor.getByRole('status')).toHaveText('All changes saved');

  await moveCaretAfter(editor, 'Bring water.');
  await phone.keyboard.type(' And lunch.');
  await expect(phone.getByText('Saved on this phone')).toBeVisible();
  await phone.context().setOffline(false);

  for (const noteText of [getNoteText(editor), getNoteText(visitor)]) {
    await expect(noteText.locator('li strong')).toHaveText('Tent');
    await expect(noteText.locator('p')).toHaveText([
      'Arrive by eight.',
      'Bring water. And lunch.',
      'Tent',
    ]);
  }
});

test('a conflict keeps both versions, warns, and leaves the caret in one’s own', async ({
  openPhone,
  page: visitor,
}) => {
  const { note, phone, editor } = await openSharedNote(openPhone);
  await phone.context().setOffline(true);
  await visitor.goto(getShareUrl(note));
  await moveCaretAfter(visitor, 'Bring water.');
  await visitor.keyboard.type(' Two litres.');
  await expect(visitor.getByRole('status')).toHaveText('All changes saved');
  await moveCaretAfter(editor, 'Bring water.');
  await phone.keyboard.type(' And');

  await phone.context().setOffline(false);
  await expect(editor.getByRole('alert')).toContainText('Both versions are kept');
  await phone.keyboard.type(' lunch.');

  await expect(getNoteText(visitor).locator('[data-conflict]')).toHaveText([
    'Bring water. Two litres.',
    'Bring water. And lunch.',
  ]);
});

test('a member restores the text that a visitor erased', async ({ openPhone, page: visitor }) => {
  const { ana, note } = await createHandbook(editableByLink);
  await visitor.goto(getShareUrl(note));
  await getNoteText(visitor).press('ControlOrMeta+a');
  await visitor.keyboard.type('Gone');
  await expect(visitor.getByRole('status')).toHaveText('All changes saved');
  const phone = await openPhone(ana);
  await openNoteList(phone);
  await openNote(phone);

  await phone.getByRole('button', { name: 'More' }).click();
  await phone.getByRole('button', { name: 'Version history' }).click();
  await phone.getByRole('button', { name: 'Arrive by eight.' }).click();
  await phone.getByRole('button', { name: 'Restore this version' }).click();

  await expect(phone.getByText('Version restored')).toBeVisible();
  await expect(getNoteText(getEditorFrame(phone))).toContainText('Arrive by eight.');
  await expect(getNoteText(visitor)).toContainText('Arrive by eight.');
});

test('a note is tagged from its menu', async ({ openPhone }) => {
  const { ana, project, note } = await createHandbook({});
  const tag = await ana.createTag(project, 'venue');
  const phone = await openPhone(ana);
  await openNoteList(phone);
  await openNote(phone);

  await phone.getByRole('button', { name: 'More' }).click();
  await phone.getByRole('button', { name: 'Tags' }).click();
  await phone.getByRole('checkbox', { name: 'venue' }).click();
  await phone.getByRole('button', { name: 'Done' }).click();

  await expect.poll(async () => (await getNote(ana, note)).tagIds).toEqual([tag.id]);
});

test('a note is deleted from its menu', async ({ openPhone }) => {
  const { ana } = await createHandbook({});
  const phone = await openPhone(ana);
  await openNoteList(phone);
  await openNote(phone);

  await phone.getByRole('button', { name: 'More' }).click();
  await phone.getByRole('button', { name: 'Delete note' }).click();
  await phone.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(phone.getByText('No quick notes yet')).toBeVisible();
});

test.describe('a title that is too long to save', () => {
  const longTitle = 'Questions for the council. '.repeat(8).trim();

  async function typeLongTitle(phone: Page) {
    await openNoteList(phone);
    const editor = await openNote(phone);
    await editor.getByRole('textbox', { name: 'Title' }).fill(longTitle);
    await expect(phone.getByText('Not saved')).toBeVisible();
  }

  test('is offered after its project is deleted', async ({ openPhone }) => {
    const { ana, project } = await createHandbook({});
    const phone = await openPhone(ana);
    await typeLongTitle(phone);

    await ana.api.DELETE('/projects/{id}', createIdParams(project));

    await phone.getByRole('button', { name: 'Review' }).last().click();
    await expect(phone.getByText(longTitle, { exact: true })).toBeVisible();
  });

  test('is back in the editor after the session expired', async ({ openPhone }) => {
    const { ana, note } = await createHandbook({});
    const phone = await openPhone(ana);
    await typeLongTitle(phone);
    await phone.route('**/api/v1/projects/**', (route) =>
      route.continue({
        headers: { ...route.request().headers(), authorization: 'Bearer expired' },
      }),
    );
    // The change makes the app send a request.
    await ana.api.PATCH('/quick-notes/{id}', {
      ...createIdParams(note),
      body: { viewScope: 'project' },
    });
    await expect(phone.getByRole('textbox', { name: 'Email' })).toBeVisible();
    await phone.unrouteAll();
    // Unlike a phone, the preview has a URL, which would reopen the note by itself.
    await phone.goto(getPreviewUrl());

    await signIn(phone, ana);
    await openNoteList(phone);
    const editor = await openNote(phone);

    await expect(editor.getByRole('textbox', { name: 'Title' })).toHaveValue(longTitle);
  });
});
