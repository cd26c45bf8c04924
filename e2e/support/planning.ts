import { expect, type Page } from '@playwright/test';

export function getChip(page: Page, name: string) {
  return page.getByRole('toolbar', { name: 'Filter' }).getByRole('button', { name, exact: true });
}

export function getTitleInput(page: Page) {
  return page.getByRole('dialog').getByRole('textbox', { name: 'Title' });
}

export async function typeInQuickAdd(page: Page, text: string) {
  await page.getByRole('button', { name: 'New Tak' }).click();
  // Filling an input that is still sliding in would scroll the sheet's container.
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
  await getTitleInput(page).fill(text);
}

export async function searchFor(page: Page, query: string) {
  await page.getByRole('searchbox').fill(query);
}

/** Closes the top sheet with a tap on the part of the backdrop that it never covers. */
export async function closeSheet(page: Page) {
  await page
    .getByRole('button', { name: 'Close', exact: true })
    .click({ position: { x: 5, y: 5 } });
  await expect(page.getByRole('dialog')).toBeHidden();
}
