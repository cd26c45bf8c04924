import { expect, type Page } from '@playwright/test';

import type { Account } from '../../dev/demo/Account';
import { createAccount } from './accounts';
import { getPreviewUrl, getServerUrl } from './environment';
import { getProviderCard, grantConsent, grantPro, openIntegrations } from './integrations';

type OpenPhone = (account: Account) => Promise<Page>;

/** Connects Ana's new "Spring Fair" to a provider account named by her email, and ends on Projects. */
async function connectProvider(
  openPhone: OpenPhone,
  providerName: string,
  chooseTarget: (page: Page) => Promise<void>,
) {
  const ana = await createAccount('Ana Moreno');
  const project = await ana.createProject({ name: 'Spring Fair' });
  await grantPro(ana);
  const page = await openPhone(ana);
  await openIntegrations(page, project.id);
  await grantConsent(page, `Connect ${providerName}`, ana.email);
  await chooseTarget(page);
  await expect(getProviderCard(page, providerName)).toContainText('synced just now');
  await page.goto(getPreviewUrl());
  return { ana, project, page };
}

export function connectSlack(openPhone: OpenPhone) {
  return connectProvider(openPhone, 'Slack', async (page) => {
    await page.getByRole('radio', { name: '#spring-fair' }).click();
    await page.getByRole('button', { name: 'Start syncing' }).click();
  });
}

export function connectDropbox(openPhone: OpenPhone) {
  return connectProvider(openPhone, 'Dropbox', async (page) => {
    await page.getByRole('button', { name: 'Work', exact: true }).click();
    await page.getByRole('button', { name: 'Spring Fair', exact: true }).click();
    await page.getByRole('button', { name: 'Use this folder' }).click();
  });
}

/** Opens a fake provider's page in a new tab, and returns the section of one channel or folder. */
export async function openProviderPage(appPage: Page, provider: 'slack' | 'dropbox', name: string) {
  const page = await appPage.context().newPage();
  await page.goto(`${getServerUrl()}/dev/providers/${provider}`);
  return page.getByRole('region', { name });
}
