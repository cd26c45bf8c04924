import type { Page } from '@playwright/test';

/** Holds the requests that match `url`, and returns the function that answers them with a 500. */
export async function stallRequests(page: Page, url: string | RegExp) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' }, json: {} });
  });
  return failRequests;
}
