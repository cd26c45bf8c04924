import type { Page } from '@playwright/test';

import { waitForMailedCode } from './accounts';
import { getButton } from './items';

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

export async function enterMailedCode(page: Page, email: string) {
  const firstDigit = page.getByRole('textbox', { name: 'Code digit' }).first();
  await firstDigit.waitFor();
  await firstDigit.fill(await waitForMailedCode(email));
}

/** Creates an account through the app's own screens. */
export async function signUp(page: Page, email: string, displayName: string) {
  await pressButton(page, 'Create an account');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await page.getByRole('textbox', { name: 'Your name' }).fill(displayName);
  await pressButton(page, 'Create account');
}

export async function chooseFromProjectMenu(page: Page, name: string) {
  await pressButton(page, 'Project menu');
  await page.getByRole('button', { name }).click();
}
