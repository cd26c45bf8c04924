import { test as baseTest, type BrowserContext, expect, type Page } from '@playwright/test';

import type { Account } from '../../dev/demo/Account';
import { getPreviewUrl, getServerUrl } from './environment';
import { signIn } from './navigation';

type Fixtures = {
  /** Opens the app on a new phone with its own storage, signed in when given an account. */
  openPhone: (account?: Account) => Promise<Page>;
};

export const test = baseTest.extend<Fixtures>({
  openPhone: async ({ browser }, use, testInfo) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await use(async (account) => {
      const context = await browser.newContext();
      contexts.push(context);
      await context.addInitScript(
        ({ serverUrl, previewUrl, hasInsets }) => {
          if (location.origin !== previewUrl) return;
          localStorage.setItem('tercet.apiUrl', serverUrl);
          if (hasInsets) localStorage.setItem('tercet.insets', 'true');
        },
        {
          serverUrl: getServerUrl(),
          previewUrl: getPreviewUrl(),
          hasInsets: testInfo.project.name !== 'acceptance',
        },
      );
      const page = await context.newPage();
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(getPreviewUrl());
      if (account) await signIn(page, account);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
