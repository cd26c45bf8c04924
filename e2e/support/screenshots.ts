import { type Page, test } from '@playwright/test';

const colorSchemes = ['dark', 'light'] as const;
const transitionMs = 400;

/** Saves the page as screenshots/<Playwright project>/<name>.<theme>.png, in both themes. */
export async function captureScreen(page: Page, name: string) {
  const outputDirectory = `screenshots/${test.info().project.name}`;
  for (const colorScheme of colorSchemes) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(transitionMs);
    await page.screenshot({ path: `${outputDirectory}/${name}.${colorScheme}.png` });
  }
}

/** Waits for the snackbar with `text` to appear and time out, so that it covers nothing. */
export async function waitUntilSnackbarHides(page: Page, text: string) {
  const snackbar = page.getByRole('status').filter({ hasText: text });
  await snackbar.waitFor();
  await snackbar.waitFor({ state: 'hidden' });
}
