import { expect, type Page } from '@playwright/test';

import { getPreviewUrl, getServerUrl } from './environment';
import { openTab } from './navigation';

export const getRow = (page: Page, title: string) => page.getByRole('button', { name: title });

export const getDeviceAlert = (page: Page) =>
  page.getByRole('region', { name: 'Device notification' });

export async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(page.getByText('You’re offline.').filter({ visible: true }).first()).toBeVisible();
}

export const goOnline = (page: Page) => page.context().setOffline(false);

/** Restarts an offline app. The browser needs the network to load it, so only the API is cut off. */
export async function restartOffline(page: Page) {
  await page.goto('about:blank');
  await page.route(`${getServerUrl()}/**`, (route) => route.abort());
  await goOnline(page);
  await page.goto(getPreviewUrl());
  await expect(page.getByRole('tab', { name: 'Projects' })).toBeVisible();
  await goOffline(page);
  await page.unrouteAll();
}

function readDatabase(databaseName: string): Promise<string> {
  return new Promise((resolve) => {
    const opening = indexedDB.open(databaseName);
    // Creating the database here would leave it without the app's object store.
    opening.onupgradeneeded = () => opening.transaction.abort();
    opening.onerror = () => resolve('');
    opening.onsuccess = () => {
      const reading = opening.result.transaction('entries').objectStore('entries').getAll();
      reading.onsuccess = () => resolve(reading.result.join('\n'));
    };
  });
}

/** Returns everything that the app has in its queue, drafts and cache, as one text. */
export async function readStorage(page: Page): Promise<string> {
  const names = ['tercet-entries', 'tercet-cache'];
  return (await Promise.all(names.map((name) => page.evaluate(readDatabase, name)))).join('\n');
}

/** Renames an item from the item list, and returns to the list. */
export async function renameItem(page: Page, title: string, newTitle: string) {
  await getRow(page, title).click();
  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill(newTitle);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeHidden();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

/** Turns push on from the Inbox, and returns to Projects once the device is registered. */
export async function enablePush(page: Page) {
  await openTab(page, 'Inbox');
  const registration = page.waitForResponse(
    (response) => response.url().endsWith('/device') && response.request().method() === 'PUT',
  );
  await page.getByRole('button', { name: 'Turn on notifications' }).click();
  await registration;
  await openTab(page, 'Projects');
}

/** Answers the requests to URLs that match `pattern`, other than GET, with a problem. */
export function refuseWrites(page: Page, pattern: string, status: number, code: string) {
  return page.route(pattern, (route) =>
    route.request().method() === 'GET'
      ? route.fallback()
      : route.fulfill({ status, json: { code }, headers: { 'Access-Control-Allow-Origin': '*' } }),
  );
}
