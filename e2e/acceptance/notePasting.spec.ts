import { expect, test } from '../support/fixtures';
import {
  createHandbook,
  getNoteText,
  openEditableNote,
  openNote,
  openNoteList,
  pasteContent,
} from '../support/quickNotes';

const IMAGE_NOTICE = 'Pictures were left out';

function createWordEntry(listStyle: string, marker: string, text: string): string {
  return `<p class=MsoListParagraph style='text-indent:-18.0pt;mso-list:${listStyle} lfo1'><![if !supportLists]><span
style='mso-list:Ignore'>${marker}<span>&nbsp;&nbsp; </span></span><![endif]>${text}<o:p></o:p></p>`;
}

function createDocsEntry(isChecked: boolean, text: string): string {
  return `<li role="checkbox" aria-checked="${isChecked}"><img alt="checkbox" aria-roledescription="checkbox"><p>${text}</p></li>`;
}

const cases = [
  {
    name: 'Google Docs text keeps the supported formats',
    html:
      '<b style="font-weight:normal" id="docs-internal-guid-1"><h4>Plan</h4><p>' +
      '<span style="font-weight:700;color:red">Bold</span> <span style="font-style:italic">italic</span></p></b>',
    expected: '<h3>Plan</h3><p><strong>Bold</strong> <em>italic</em></p>',
  },
  {
    name: 'a link keeps only a safe address',
    html: '<p><a href="https://example.com" onclick="x()">link</a> <a href="javascript:x()">unsafe</a></p>',
    expected: '<p><a href="https://example.com">link</a> unsafe</p>',
  },
  {
    name: 'Word lists keep their nesting, kind and first number',
    html:
      createWordEntry('l0 level1', '3.', 'Three') +
      createWordEntry('l0 level2', '·', 'Nested') +
      createWordEntry('l0 level1', '4.', 'Four') +
      createWordEntry('l1 level1', '·', 'Bullet'),
    expected:
      '<ol start="3"><li><p>Three</p><ul><li><p>Nested</p></li></ul></li><li><p>Four</p></li></ol>' +
      '<ul><li><p>Bullet</p></li></ul>',
  },
  {
    name: 'entries copied from a nested Word list stay siblings',
    html: createWordEntry('l0 level2', '·', 'Tent') + createWordEntry('l0 level2', '·', 'Table'),
    expected: '<ul><li><p>Tent</p></li><li><p>Table</p></li></ul>',
  },
  {
    name: 'a list with a checkbox on one entry keeps the others',
    html: '<ul><li>Tent</li><li><input type="checkbox" checked> Keys</li><li>Table</li></ul>',
    expected:
      '<ul data-type="taskList"><li data-checked="false" data-type="taskItem"><p>Tent</p></li>' +
      '<li data-checked="true" data-type="taskItem"><p>Keys</p></li>' +
      '<li data-checked="false" data-type="taskItem"><p>Table</p></li></ul>',
  },
  {
    name: 'a Google Docs checklist keeps its ticks',
    html: `<ul>${createDocsEntry(true, 'Keys')}${createDocsEntry(false, 'Gate')}</ul>`,
    expected:
      '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><p>Keys</p></li>' +
      '<li data-checked="false" data-type="taskItem"><p>Gate</p></li></ul>',
  },
  {
    name: 'a web checklist keeps all the text of an entry',
    html: '<ul><li><input type="checkbox" checked> Keys<div>At the office</div></li></ul>',
    expected:
      '<ul data-type="taskList"><li data-checked="true" data-type="taskItem"><p>Keys</p><p>At the office</p></li></ul>',
  },
  {
    name: 'a table becomes a paragraph for each row',
    html:
      '<table><caption>Prices</caption><tr><th>Stall</th><th>Power</th><th>Cost</th></tr>' +
      '<tr><td>Books</td><td></td><td>25</td></tr></table>',
    expected:
      '<p>Prices</p><p><strong>Stall</strong> | <strong>Power</strong> | <strong>Cost</strong></p>' +
      '<p>Books |  | 25</p>',
  },
  {
    name: 'the paragraphs of a cell stay in its row',
    html: '<table><tr><td><p>Food</p></td><td><p>Tent</p><ul><li>Table</li></ul></td></tr></table>',
    expected: '<p>Food | Tent<br>Table</p>',
  },
  {
    name: 'a table that lays out an email keeps its blocks',
    html: '<table><tr><td><h1>News</h1></td></tr><tr><td>First</td></tr><tr><td>Second</td></tr></table>',
    expected: '<h1>News</h1><p>First</p><p>Second</p>',
  },
  {
    name: 'text that only the layout separates stays apart',
    html:
      '<div style="display: flex"><span>Cost</span><span>25</span></div>' +
      '<details><summary>Parking</summary>Behind the hall</details>',
    expected: '<p>Cost 25</p><p>Parking</p><p>Behind the hall</p>',
  },
  { name: 'an exponent stays raised', html: '<p>10<sup>2</sup></p>', expected: '<p>10²</p>' },
  {
    name: 'a negative exponent stays raised',
    html: '<p>10<sup>-3</sup></p>',
    expected: '<p>10⁻³</p>',
  },
  {
    name: 'an emoji image becomes its character',
    html: '<p>Done <img alt="🎉"></p>',
    expected: '<p>Done 🎉</p>',
  },
];

for (const { name, html, expected } of cases) {
  test(`pasting: ${name}`, async ({ page }) => {
    const { waitForSavedHtml } = await openEditableNote(page);

    await pasteContent(getNoteText(page), html);

    expect(await waitForSavedHtml()).toBe(expected);
    await expect(page.getByText(IMAGE_NOTICE)).toBeHidden();
  });
}

test('pasted plain text keeps its asterisks and underscores', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);

  await pasteContent(getNoteText(page), '2 * 3 * 4 in __init__', 'text/plain');

  expect(await waitForSavedHtml()).toBe('<p>2 * 3 * 4 in __init__</p>');
});

test('the first word of pasted plain text is not taken for a list marker', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);

  await pasteContent(getNoteText(page), 'J. Smith', 'text/plain');

  expect(await waitForSavedHtml()).toBe('<p>J. Smith</p>');
});

test('a web address pasted over text links that text', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Map</p>');
  await getNoteText(page).press('ControlOrMeta+a');

  await pasteContent(getNoteText(page), 'https://example.com/map', 'text/plain');

  expect(await waitForSavedHtml()).toBe('<p><a href="https://example.com/map">Map</a></p>');
});

test('an address that a note cannot link to is pasted as text', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Map</p>');
  await getNoteText(page).press('ControlOrMeta+a');

  await pasteContent(getNoteText(page), 'ftp://example.com/map', 'text/plain');

  expect(await waitForSavedHtml()).toBe('<p>ftp://example.com/map</p>');
});

test('a picture in pasted text is left out with a notice', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page);

  await pasteContent(getNoteText(page), '<p>Before<img alt="Site map">after</p>');

  await expect(page.getByText(IMAGE_NOTICE)).toBeVisible();
  expect(await waitForSavedHtml()).toBe('<p>Before after</p>');
});

test('a pasted picture file does not replace the selected text', async ({ page }) => {
  const { waitForSavedHtml } = await openEditableNote(page, '<p>Keep</p>');
  await getNoteText(page).press('ControlOrMeta+a');

  await pasteContent(getNoteText(page), 'PNG', 'image/png');

  await expect(page.getByText(IMAGE_NOTICE)).toBeVisible();
  expect(await waitForSavedHtml()).toBe('<p>Keep</p>');
});

// Unlike the share page, the app's page allows the style sheet that Word copies with its text.
test('the app converts a Word list that comes with a style sheet', async ({ openPhone }) => {
  const { ana } = await createHandbook({});
  const phone = await openPhone(ana);
  await openNoteList(phone);
  const noteText = getNoteText(await openNote(phone));
  const styleSheet = '<style><!-- p.MsoListParagraph {margin-left:36.0pt} --></style>';

  await pasteContent(noteText, styleSheet + createWordEntry('l0 level1', '1.', 'One'));

  await expect(noteText.locator('ol > li')).toHaveText('One');
});
