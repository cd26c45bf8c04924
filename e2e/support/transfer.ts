import type { Page } from '@playwright/test';

import { openProject } from './navigation';

export async function openImportExport(page: Page, projectName: string) {
  await openProject(page, projectName);
  await page.getByRole('button', { name: 'Project menu' }).click();
  await page.getByRole('button', { name: 'Import and export' }).click();
}

export async function chooseImportFile(page: Page, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
