import { createIdParams } from '../../dev/demo/Account';
import { getNextTagColor } from '../../src/theme/palettes';
import { createAccount } from '../support/accounts';
import { getServerUrl } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { signIn } from '../support/navigation';
import {
  createHandbook,
  createNote,
  getEditorFrame,
  getNoteText,
  getShareUrl,
  moveCaretAfter,
  openNote,
  openNoteList,
  pasteContent,
} from '../support/quickNotes';
import { stallRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const handbook = {
  title: 'Volunteer handbook',
  viewScope: 'link',
  contentHtml: `
    <p>Arrive by <strong>8:00</strong> and sign in at the main gate. The <a href="https://example.com/map">site map</a> shows where to park.</p>
    <h2>What to bring</h2><ul><li><p>A water bottle</p></li><li><p data-id="shoes">Closed shoes</p></li></ul>
    <h2>Before we open</h2>
    <ul data-type="taskList">
      <li data-type="taskItem" data-checked="true"><p>Collect the keys</p></li>
      <li data-type="taskItem" data-checked="false"><p>Check the fire lane is clear</p></li>
    </ul>
    <blockquote><p>If someone is hurt, stay with them and send for first aid.</p></blockquote>
    <p>The guest network is <code>fair-2027</code>.</p>`.replace(/\n */g, ''),
} as const;

async function createTeamNotes() {
  const [ana, luis] = await Promise.all([
    createAccount('Ana Moreno'),
    createAccount('Luis Ortega'),
  ]);
  const project = await ana.createProject({ name: 'Spring Fair' }, [luis]);
  const tags = await Promise.all(
    ['venue', 'budget', 'people', 'permits and insurance'].map((name, index) =>
      ana.createTag(project, name, getNextTagColor(index)),
    ),
  );
  const tagIds = tags.map(({ id }) => id);
  await createNote(ana, project, {
    title: 'Questions for the council about the road closure, the bins and everything else '.repeat(
      2,
    ),
    tagIds,
  });
  await createNote(luis, project, {
    title: 'Stall prices',
    contentHtml:
      '<p>A pitch costs 25, or 40 with a table and a power point. Charities go free.</p>',
    viewScope: 'project',
    tagIds: tagIds.slice(1, 2),
  });
  const note = await createNote(ana, project, { ...handbook, tagIds: tagIds.slice(2, 3) });
  return { ana, note };
}

test('list, editor, sharing and history', async ({ openPhone }) => {
  const { ana, note } = await createTeamNotes();
  const phone = await openPhone(ana);
  const pressButton = (name: string) => phone.getByRole('button', { name, exact: true }).click();
  await openNoteList(phone);
  await expect(phone.getByText('Stall prices')).toBeVisible();
  await captureScreen(phone, 'quickNotes/list');

  await openNote(phone, 'Stall prices');
  await pressButton('Share');
  await captureScreen(phone, 'quickNotes/sharing-no-permission');
  await phone.goBack();

  const editor = await openNote(phone, handbook.title);
  await captureScreen(phone, 'quickNotes/editor');
  await editor.getByText('site map').click();
  await captureScreen(phone, 'quickNotes/editor-link');
  await pressButton('More');
  await captureScreen(phone, 'quickNotes/menu');
  await pressButton('Version history');
  await captureScreen(phone, 'quickNotes/history-empty');
  await pressButton('Back to the note');

  await phone.context().setOffline(true);
  await moveCaretAfter(editor, 'Closed shoes');
  await phone.keyboard.type(' or boots');
  await expect(phone.getByText('Saved on this phone')).toBeVisible();
  await captureScreen(phone, 'quickNotes/editor-offline');
  await ana.api.PATCH('/quick-notes/{id}', {
    ...createIdParams(note),
    body: { editScope: 'link' },
  });
  const contentHtml = note.contentHtml.replace('Closed shoes', 'Closed shoes, no sandals');
  await ana.api.PATCH('/shared-notes/{shareToken}', {
    params: { path: { shareToken: note.shareToken ?? '' } },
    body: { version: note.version, contentHtml },
  });
  await phone.context().setOffline(false);
  await expect(phone.getByText('Saved just now')).toBeVisible();
  await captureScreen(phone, 'quickNotes/editor-conflict');

  await pressButton('More');
  await pressButton('Version history');
  await captureScreen(phone, 'quickNotes/history');
  await phone.getByRole('button', { name: 'By you' }).last().click();
  await captureScreen(phone, 'quickNotes/version');
  await phone.context().setOffline(true);
  await captureScreen(phone, 'quickNotes/version-offline');
  await phone.context().setOffline(false);
  await pressButton('Back');
  await pressButton('Back');

  await pressButton('Share');
  await captureScreen(phone, 'quickNotes/sharing');
  await phone.getByRole('radio', { name: 'Listed contributors only' }).click();
  await captureScreen(phone, 'quickNotes/sharing-listed');
  await phone.getByRole('button', { name: 'Choose contributors' }).click();
  await captureScreen(phone, 'quickNotes/contributor-picker');
});

test('loading, error, empty and over the limit', async ({ openPhone }) => {
  const ana = await createAccount('Ana Moreno');
  await ana.createProject({ name: 'Spring Fair' });
  const phone = await openPhone();
  const failRequests = await stallRequests(phone, '**/api/v1/projects/*/quick-notes*');
  await signIn(phone, ana);
  await openNoteList(phone);
  await captureScreen(phone, 'quickNotes/list-loading');
  failRequests();
  await expect(phone.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(phone, 'quickNotes/list-error');
  await phone.unrouteAll();
  await phone.getByRole('button', { name: 'Retry' }).click();
  await captureScreen(phone, 'quickNotes/list-empty');

  await phone.getByRole('button', { name: 'New quick note' }).click();
  await captureScreen(phone, 'quickNotes/editor-new');
  await pasteContent(
    getNoteText(getEditorFrame(phone)),
    '<img alt="Site map"><table><tr><th>Stall</th><th>Power</th><th>Cost</th></tr>' +
      '<tr><td>Books</td><td>No</td><td>25</td></tr><tr><td>Coffee</td><td>Yes</td><td>40</td></tr></table>',
  );
  await captureScreen(phone, 'quickNotes/editor-pasted');
  await getEditorFrame(phone).getByRole('button', { name: 'OK' }).click();
  await getEditorFrame(phone)
    .getByRole('textbox', { name: 'Title' })
    .fill('A long title '.repeat(16));
  await expect(phone.getByText('Not saved')).toBeVisible();
  await captureScreen(phone, 'quickNotes/editor-over-limit');
});

test('share page', async ({ page, browser }) => {
  const { ana, note } = await createHandbook({ ...handbook, editScope: 'link' });
  await page.goto(getShareUrl(note));
  await captureScreen(page, 'quickNotes/share-page');
  await page.route('**/shared-notes/**', (route) => route.abort());
  await moveCaretAfter(page, 'Closed shoes');
  await page.keyboard.type(' or boots');
  await page.getByRole('button', { name: 'Link', exact: true }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'quickNotes/share-page-error');

  const scriptlessPage = await browser.newPage({ javaScriptEnabled: false });
  await scriptlessPage.goto(getShareUrl(note));
  await captureScreen(scriptlessPage, 'quickNotes/share-page-without-script');
  await scriptlessPage.goto(`${getServerUrl()}/n/unknown`);
  await captureScreen(scriptlessPage, 'quickNotes/share-page-bad-link');
  await scriptlessPage.close();

  await ana.api.PATCH('/quick-notes/{id}', {
    ...createIdParams(note),
    body: { viewScope: 'project' },
  });
  await page.unrouteAll();
  await expect(page.getByRole('button', { name: 'Copy text' })).toBeVisible();
  await captureScreen(page, 'quickNotes/share-page-link-off');
});

test('share page on a desktop', async ({ page }) => {
  const { note } = await createHandbook({ ...handbook, editScope: 'link' });
  await page.setViewportSize({ width: 1200, height: 800 });
  await page.goto(getShareUrl(note));
  await captureScreen(page, 'quickNotes/share-page-desktop');
});
