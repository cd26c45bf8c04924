import type { Page } from '@playwright/test';

import { openProject } from './navigation';
import { chooseFromProjectMenu } from './projects';

export async function openImportExport(page: Page, projectName: string) {
  await openProject(page, projectName);
  await chooseFromProjectMenu(page, 'Import and export');
}

export async function chooseImportFile(page: Page, name: string, content: string) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
