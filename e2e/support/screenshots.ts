import type { Page } from '@playwright/test';

const colorSchemes = ['dark', 'light'] as const;
const transitionMs = 400;

/** Saves the page as screenshots/<name>.<theme>.png, in both themes. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(transitionMs);
    await page.screenshot({ path: `screenshots/${name}.${colorScheme}.png` });
  }
}
