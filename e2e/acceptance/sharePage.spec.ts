import { readFileSync } from 'node:fs';

import { createIdParams } from '../../dev/demo/Account';
import { expect, test } from '../support/fixtures';
import {
  createHandbook,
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

test('a typed number starts a list at that number', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);

  await getNoteText(page).pressSequentially('3. Tent');

  expect(await waitForSavedHtml()).toBe('<ol start="3"><li><p>Tent</p></li></ol>');
});

test('a typed phone number does not start a list', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);

  await getNoteText(page).pressSequentially('07700900123. Ana');

  expect(await waitForSavedHtml()).toBe('<p>07700900123. Ana</p>');
});

test('undo takes back one’s own typing, and not what arrived meanwhile', async ({ page }) => {
  const { ana, note, waitForSavedHtml } = await openEditableNote(page, '<p>Mine</p>');
  await moveCaretAfter(page, 'Mine');
  await page.keyboard.insertText(' typed');
  await waitForSavedHtml();
  const { version, contentHtml } = await getNote(ana, note);
  const body = { version, contentHtml: `<p>Theirs</p>${contentHtml}` };
  await ana.api.PATCH('/quick-notes/{id}', { ...createIdParams(note), body });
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

test('a draft that an earlier version left in session storage is saved', async ({ page }) => {
  const base = { title: 'Handbook', contentHtml: '<p data-id="a">Start</p>' };
  const content = { ...base, contentHtml: '<p data-id="a">Start and finish</p>' };
  const { waitForSavedHtml } = await openEditableNote(page, base.contentHtml);
  await page.evaluate(
    (json) => sessionStorage.setItem(`draft:${location.pathname}`, json),
    JSON.stringify([{ base, content }]),
  );

  await page.reload();

  expect(await waitForSavedHtml()).toBe('<p>Start and finish</p>');
});

test('an open page loses the note when its link is turned off', async ({ page }) => {
  const { ana, note } = await openEditableNote(page, '<p>Secret</p>');

  await ana.api.PATCH('/quick-notes/{id}', {
    ...createIdParams(note),
    body: { viewScope: 'project' },
  });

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

test('a save whose response never arrived is not repeated on the next visit', async ({
  page,
  context,
}) => {
  const { ana, note } = await openEditableNote(page, '<p>Start</p>');
  await page.route('**/shared-notes/*', async (route) => void (await route.fetch()));
  await moveCaretAfter(page, 'Start');
  await page.keyboard.insertText(' and finish');
  await expect.poll(async () => (await getNote(ana, note)).version).toBe(2);
  await page.close();
  const body = { version: 2, contentHtml: '<p>Rewritten</p>' };
  await ana.api.PATCH('/quick-notes/{id}', { ...createIdParams(note), body });

  const newPage = await context.newPage();
  await newPage.goto(getShareUrl(note));

  await expect(newPage.getByRole('status')).toHaveText('All changes saved');
  expect((await getNote(ana, note)).excerpt).toBe('Rewritten');
});

test('a draft that a second tab continued is not saved by the first as well', async ({
  page,
  context,
}) => {
  const { ana, note } = await openEditableNote(page, '<p>Start</p>');
  await page.route('**/shared-notes/**', (route) => route.abort());
  await moveCaretAfter(page, 'Start');
  await page.keyboard.insertText(' one');
  await expect(page.getByRole('alert')).toContainText('Your changes are kept');
  await page.keyboard.insertText(' two');
  const secondPage = await context.newPage();
  await secondPage.goto(getShareUrl(note));
  await moveCaretAfter(secondPage, 'Start');
  await secondPage.keyboard.insertText(' three');
  await expect(secondPage.getByRole('status')).toHaveText('All changes saved');

  await page.unrouteAll();

  await expect(page.getByRole('status')).toHaveText('All changes saved');
  expect((await getNote(ana, note)).excerpt).toBe('Start one two three');
});

test('a draft that a second tab continued is not saved again by a frozen tab', async ({
  page,
  context,
}) => {
  // A frozen tab receives no storage event.
  await page.addInitScript(() =>
    window.addEventListener('storage', (event) => event.stopImmediatePropagation()),
  );
  const { ana, note } = await openEditableNote(page, '<p>Start</p>');
  await page.route('**/shared-notes/**', (route) => route.abort());
  await moveCaretAfter(page, 'Start');
  await page.keyboard.insertText(' one');
  await expect(page.getByRole('alert')).toContainText('Your changes are kept');
  await page.waitForRequest((request) => request.method() === 'PATCH');
  await page.keyboard.insertText(' two');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  const secondPage = await context.newPage();
  await secondPage.goto(getShareUrl(note));
  await expect(secondPage.getByRole('status')).toHaveText('All changes saved');
  await moveCaretAfter(secondPage, 'Start');
  await secondPage.keyboard.insertText(' three');
  await expect(secondPage.getByRole('status')).toHaveText('All changes saved');

  await page.unrouteAll();

  await expect(page.getByRole('status')).toHaveText('All changes saved');
  expect((await getNote(ana, note)).excerpt).toBe('Start one two three');
});

test('a proxy’s 404 is not taken for a link that was turned off', async ({ page }) => {
  await openEditableNote(page, '<p>Start</p>');
  await page.route('**/shared-notes/*', (route) => route.fulfill({ status: 404 }));
  await moveCaretAfter(page, 'Start');

  await page.keyboard.insertText(' and finish');

  await expect(page.getByRole('alert')).toContainText('will be retried');
});

test('a reader is not asked to resolve a conflict', async ({ page }) => {
  const contentHtml = '<p data-conflict="true">Mine</p><p data-conflict="true">Theirs</p>';
  const { note } = await createHandbook({ viewScope: 'link', contentHtml });

  await page.goto(getShareUrl(note));

  await expect(getNoteText(page)).toContainText('Theirs');
  await expect(page.getByRole('button', { name: 'Done' })).toBeHidden();
});

test.describe('a draft whose link was turned off', () => {
  test.beforeEach(async ({ page }) => {
    const { ana, note } = await openEditableNote(page, '<p>Secret</p><p>Start</p>');
    page.on('dialog', (dialog) => dialog.accept());
    await page.route('**/shared-notes/**', (route) => route.abort());
    await moveCaretAfter(page, 'Start');
    await page.keyboard.type(' and finish');
    await ana.api.PATCH('/quick-notes/{id}', {
      ...createIdParams(note),
      body: { viewScope: 'project' },
    });
    await page.unrouteAll();
  });

  test('is all that the open page still shows', async ({ page }) => {
    await expect(getNoteText(page)).toHaveText('Start and finish');
  });

  test('is not presented as the whole note', async ({ page }) => {
    await expect(page.getByRole('heading', { name: 'Your unsaved changes' })).toBeVisible();
    await expect(page.getByRole('alert')).toContainText('This link no longer works');
  });

  test('is all that the browser still stores', async ({ page }) => {
    await expect(page.getByRole('alert')).toContainText('This link no longer works');

    const storedJson = await page.evaluate(() => Object.values(localStorage).join());

    expect(storedJson).toContain('Start and finish');
    expect(storedJson).not.toMatch(/Secret|Handbook/);
  });

  test('can be copied after a reload', async ({ page, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.reload();

    await page.getByRole('button', { name: 'Copy text' }).click();

    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('Start and finish');
  });

  test('is erased by Discard', async ({ page }) => {
    await page.getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByRole('heading', { name: 'This note isn’t available' })).toBeVisible();
    expect(await page.evaluate(() => localStorage.length)).toBe(0);
  });
});
