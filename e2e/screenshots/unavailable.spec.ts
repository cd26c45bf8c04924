import { randomUUID } from 'node:crypto';

import { createAccount } from '../support/accounts';
import { captureAfter } from '../support/captureAfter';
import { getPreviewUrl } from '../support/environment';
import { test } from '../support/fixtures';
import { attachFiles, createSharedItem, openItemInProject, pdfFile } from '../support/items';
import { signIn } from '../support/navigation';
import { pressButton } from '../support/projects';
import { stallRequests } from '../support/requests';
import { captureScreen } from '../support/screenshots';

const linkedScreens = [
  { name: 'items/detail', resource: 'items' },
  { name: 'quickNotes/editor', resource: 'quick-notes' },
];

for (const { name, resource } of linkedScreens) {
  test(`${name} opened by a link to an unknown ID`, async ({ openPhone }) => {
    const ana = await createAccount();
    const project = await ana.createProject({ name: 'Spring Fair' });
    const page = await openPhone(ana);
    const path = `${resource}/${randomUUID()}`;
    const failRequests = await stallRequests(page, `**/api/v1/${path}`);

    await page.goto(`${getPreviewUrl()}/projects/${project.id}/${path}`);
    await page.getByRole('button', { name: 'Back' }).waitFor();
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await captureAfter(page, 'Retry', `${name}-error`);
    await page.unrouteAll();
    await pressButton(page, 'Retry');
    await captureAfter(page, 'isn’t available', `${name}-unavailable`);
  });
}

test('filters that do not load', async ({ openPhone }) => {
  const page = await openPhone();
  const failRequests = await stallRequests(page, /v1\/filters/);
  await signIn(page, await createAccount());

  await page.goto(`${getPreviewUrl()}/filters`);
  await captureAfter(page, 'Filters', 'filters/list-loading');
  failRequests();
  await captureAfter(page, 'Retry', 'filters/list-error');
});

test('an upload in progress', async ({ openPhone }) => {
  const { ana } = await createSharedItem();
  const page = await openPhone(ana);
  await openItemInProject(page);
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 100_000,
  });

  const buffer = Buffer.concat([pdfFile.buffer, Buffer.alloc(1_000_000)]);
  await attachFiles(page, [{ ...pdfFile, buffer }]);
  await page.getByRole('progressbar', { name: 'Uploading' }).waitFor();
  await captureScreen(page, 'items/upload-progress');
});
