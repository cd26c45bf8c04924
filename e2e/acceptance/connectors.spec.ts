import { connectDropbox, connectSlack, openProviderPage } from '../support/connectors';
import { expect, test } from '../support/fixtures';
import { attachFiles, getItemRow, openItem, openItemInProject, pdfFile } from '../support/items';
import { openProject } from '../support/navigation';

test('a Slack message becomes a task', async ({ openPhone }) => {
  const { ana, page } = await connectSlack(openPhone);
  await openProject(page, 'Spring Fair');
  const channel = await openProviderPage(page, 'slack', `#spring-fair of ${ana.email}`);

  await channel.getByLabel('New message').fill('Order chairs\nAsk <@U0MARTA> how many');
  await channel.getByRole('button', { name: 'Post' }).click();

  await page.bringToFront();
  await openItem(page, 'Order chairs');
  await expect(page.getByText('Ask @Marta Ruiz how many')).toBeVisible();
  await expect(page.getByText('Posted by Luis Ortega in Slack')).toBeVisible();
});

test('an edited title is posted to the Slack thread', async ({ openPhone }) => {
  const { ana, page } = await connectSlack(openPhone);
  await openProject(page, 'Spring Fair');
  const channel = await openProviderPage(page, 'slack', `#spring-fair of ${ana.email}`);
  await channel.getByLabel('New message').fill('Order chairs');
  await channel.getByRole('button', { name: 'Post' }).click();
  await page.bringToFront();
  await openItem(page, 'Order chairs');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Order 80 chairs');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => {
      await channel.page().reload();
      return channel.getByRole('blockquote').allTextContents();
    })
    .toEqual(['Ana Moreno edited this in Tercet.\nTitle: Order 80 chairs']);
});

test('a file added to the Dropbox folder is attached to the inbox note', async ({ openPhone }) => {
  const { ana, page } = await connectDropbox(openPhone);
  await openProject(page, 'Spring Fair');
  const folder = await openProviderPage(page, 'dropbox', `/Work/Spring Fair of ${ana.email}`);

  await folder.getByLabel('File', { exact: true }).setInputFiles(pdfFile);
  await folder.getByRole('button', { name: 'Add file' }).click();

  await page.bringToFront();
  await getItemRow(page, 'Dropbox inbox').click();
  await expect(page.getByText(pdfFile.name)).toBeVisible();
});

test('a new attachment is uploaded to the Dropbox folder', async ({ openPhone }) => {
  const { ana, project, page } = await connectDropbox(openPhone);
  await ana.createItem(project, { title: 'Book the hall' });
  await openItemInProject(page);

  await attachFiles(page, [pdfFile]);

  const folder = await openProviderPage(page, 'dropbox', `/Work/Spring Fair of ${ana.email}`);
  await expect
    .poll(async () => {
      await folder.page().reload();
      return folder.textContent();
    })
    .toContain(`${pdfFile.name} (${pdfFile.buffer.length} bytes)`);
});
