import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { withId } from '../../dev/demo/Account';
import { expect, test } from '../support/fixtures';
import {
  createHandbook,
  getNote,
  getNoteText,
  getShareUrl,
  moveCaretAfter,
  pasteHtml,
} from '../support/quickNotes';

async function openEditableNote(page: Page, contentHtml = '') {
  const { ana, note } = await createHandbook({ viewScope: 'link', editScope: 'link', contentHtml });
  await page.goto(getShareUrl(note));
  async function waitForSavedHtml() {
    await expect(page.getByRole('status')).toHaveText('All changes saved');
    return (await getNote(ana, note)).contentHtml.replace(/ data-id="\w+"/g, '');
  }
  return { ana, note, waitForSavedHtml };
}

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

test('pasting from a word processor keeps the supported formatting', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);
  const createWordListEntry = (level: number, marker: string, text: string) =>
    `<p style="mso-list:l0 level${level} lfo1"><span style="mso-list:Ignore">${marker}</span>${text}</p>`;

  await pasteHtml(
    getNoteText(page),
    '<h4>Plan</h4><b style="font-weight:normal"><p><span style="font-weight:700;color:red">Bold</span> ' +
      '<span style="font-style:italic">italic</span> <a href="https://example.com" onclick="x()">link</a> ' +
      '<a href="javascript:x()">unsafe</a></p></b>' +
      createWordListEntry(1, '1.', 'One') +
      createWordListEntry(2, '·', 'Nested') +
      createWordListEntry(1, '2.', 'Two'),
  );

  expect(await waitForSavedHtml()).toBe(
    '<h3>Plan</h3><p><strong>Bold</strong> <em>italic</em> <a href="https://example.com">link</a> unsafe</p>' +
      '<ol><li><p>One</p><ul><li><p>Nested</p></li></ul></li><li><p>Two</p></li></ol>',
  );
});

test('the link form completes a typed address', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Map</p>');
  await getNoteText(page).press('ControlOrMeta+a');

  await page.getByRole('button', { name: 'Link' }).click();
  await page.getByRole('textbox', { name: 'Link address' }).fill('example.com/map');
  await page.getByRole('button', { name: 'Apply' }).click();

  expect(await waitForSavedHtml()).toBe('<p><a href="https://example.com/map">Map</a></p>');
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
