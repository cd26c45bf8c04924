import { expect, type Page } from '@playwright/test';

import { captureScreen } from './screenshots';

/** Captures the screen once `text` is visible. */
export async function captureAfter(page: Page, text: string | RegExp, name: string) {
  await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  await captureScreen(page, name);
}
