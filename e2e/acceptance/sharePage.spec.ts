import { readFileSync } from 'node:fs';

import { withId } from '../../dev/demo/Account';
import { expect, test } from '../support/fixtures';
import {
  getNote,
  getNoteText,
  getShareUrl,
  moveCaretAfter,
  openEditableNote,
} from '../support/quickNotes';

test('the sanitizer’s fixture is the editor’s output, and uses its whole schema', async ({
  page,
}) => {
  const fixture = readFileSync(
    'server/internal/quicknote/testdata/editor-output.html',
    'utf8',
  ).trim();
  await openEditableNote(page, fixture);

  const { html, unusedNames } = await getNoteText(page).evaluate(({ editor }) => {
    const usedNames = new Set(['doc']);
    editor.state.doc.descendants((node) => {
      for (const { type, attrs } of [node, ...node.marks]) {
        usedNames.add(type.name);
        for (const name of Object.keys(attrs))
          if (attrs[name]) usedNames.add(`${type.name}.${name}`);
      }
    });
    const schemaNames = Object.values({ ...editor.schema.nodes, ...editor.schema.marks }).flatMap(
      ({ name, spec }) => [name, ...Object.keys(spec.attrs ?? {}).map((key) => `${name}.${key}`)],
    );
    return {
      html: editor.getHTML(),
      unusedNames: schemaNames.filter((name) => !usedNames.has(name)),
    };
  });

  expect(html).toBe(fixture);
  expect(unusedNames).toEqual([]);
});

test('the link form completes a typed address', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Map</p>');
  await getNoteText(page).press('ControlOrMeta+a');

  await page.getByRole('button', { name: 'Link' }).click();
  await page.getByRole('textbox', { name: 'Link address' }).fill('example.com/map');
  await page.getByRole('button', { name: 'Apply' }).click();

  expect(await waitForSavedHtml()).toBe('<p><a href="https://example.com/map">Map</a></p>');
});

test('Enter in the title moves to the start of a leading list', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<ul><li><p>Tent</p></li></ul>');

  await page.getByRole('textbox', { name: 'Title' }).press('Enter');
  await page.keyboard.type('Big ');

  expect(await waitForSavedHtml()).toBe('<ul><li><p>Big Tent</p></li></ul>');
});

test('undo takes back one’s own typing, and not what arrived meanwhile', async ({ page }) => {
  const { ana, note, waitForSavedHtml } = await openEditableNote(page, '<p>Mine</p>');
  await moveCaretAfter(page, 'Mine');
  await page.keyboard.insertText(' typed');
  await waitForSavedHtml();
  const { version, contentHtml } = await getNote(ana, note);
  const body = { version, contentHtml: `<p>Theirs</p>${contentHtml}` };
  await ana.api.PATCH('/quick-notes/{id}', { ...withId(note), body });
  await expect(getNoteText(page)).toContainText('Theirs');

  await page.getByRole('button', { name: 'Undo' }).click();

  expect(await waitForSavedHtml()).toBe('<p>Theirs</p><p>Mine</p>');
});

test('a visitor’s draft survives failed saves and a reload', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Start</p>');
  page.on('dialog', (dialog) => dialog.accept());
  await page.route('**/shared-notes/**', (route) => route.fulfill({ status: 503 }));
  await moveCaretAfter(page, 'Start');
  await page.keyboard.type(' and finish');
  await expect(page.getByRole('alert')).toContainText('Your changes are kept');

  await page.reload();
  await page.unrouteAll();

  expect(await waitForSavedHtml()).toBe('<p>Start and finish</p>');
});

test('an open page loses the note when its link is turned off', async ({ page }) => {
  const { ana, note } = await openEditableNote(page, '<p>Secret</p>');

  await ana.api.PATCH('/quick-notes/{id}', { ...withId(note), body: { viewScope: 'project' } });

  await expect(page.getByRole('heading', { name: 'This note isn’t available' })).toBeVisible();
});

test('the draft of a closed tab is saved when the link is opened again', async ({
  page,
  context,
}) => {
  const { ana, note } = await openEditableNote(page, '<p>Start</p>');
  await context.setOffline(true);
  await moveCaretAfter(page, 'Start');
  await page.keyboard.type(' and finish');
  await page.close();
  await context.setOffline(false);

  const newPage = await context.newPage();
  await newPage.goto(getShareUrl(note));

  await expect.poll(async () => (await getNote(ana, note)).excerpt).toBe('Start and finish');
});

test('leaving the page sends the last keystrokes', async ({ page }) => {
  // Without timers there is no autosave.
  await page.clock.install({ time: 0 });
  await page.clock.pauseAt(60_000);
  const { ana, note } = await openEditableNote(page, '<p>Start</p>');
  await page.waitForLoadState('networkidle');
  page.on('dialog', (dialog) => dialog.accept());
  await moveCaretAfter(page, 'Start');
  await page.keyboard.type(' and finish');

  await page.goto('about:blank');

  await expect.poll(async () => (await getNote(ana, note)).excerpt).toBe('Start and finish');
});

test.describe('a draft whose link was turned off', () => {
  test.beforeEach(async ({ page }) => {
    const { ana, note } = await openEditableNote(page, '<p>Start</p>');
    page.on('dialog', (dialog) => dialog.accept());
    await page.route('**/shared-notes/**', (route) => route.abort());
    await moveCaretAfter(page, 'Start');
    await page.keyboard.type(' and finish');
    await ana.api.PATCH('/quick-notes/{id}', { ...withId(note), body: { viewScope: 'project' } });
    await page.unrouteAll();
  });

  test('can be copied after a reload', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.reload();

    await page.getByRole('button', { name: 'Copy text' }).click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Handbook\nStart and finish');
  });

  test('is erased by Discard', async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByRole('heading', { name: 'This note isn’t available' })).toBeVisible();
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  });
});
