import { expect, type Page } from '@playwright/test';

import type { Account } from '../../dev/demo/Account';
import { getPreviewUrl, getServerUrl } from './environment';

type CalendarProvider = 'google' | 'outlook';

export interface RemoteEvent {
  id: string;
  calendarId: string;
  title: string;
  start: string;
  end: string;
}

async function sendDevRequest(method: string, path: string, body?: unknown) {
  const response = await fetch(`${getServerUrl()}/dev/api${path}`, {
    method,
    body: JSON.stringify(body),
  });
  if (!response.ok)
    throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
  return response;
}

export async function grantPro({ email }: Account, expiresAt?: string) {
  await sendDevRequest('POST', '/subscription', { email, entitlement: 'pro', expiresAt });
}

export async function openIntegrations(page: Page, projectId: string) {
  await page.goto(`${getPreviewUrl()}/projects/${projectId}/integrations`);
  await expect(page.getByRole('heading', { name: 'Integrations' })).toBeVisible();
}

export function getProviderCard(page: Page, providerName: string) {
  return page.getByRole('group', { name: providerName });
}

/** Presses the button that begins OAuth, and allows access for `providerAccount` in the popup. */
export async function grantConsent(page: Page, buttonName: string, providerAccount: string) {
  const popupOpening = page.waitForEvent('popup');
  await page.getByRole('button', { name: buttonName, exact: true }).first().click();
  const popup = await popupOpening;
  await popup.getByLabel('Account').fill(providerAccount);
  await popup.getByRole('button', { name: 'Allow' }).dispatchEvent('click');
}

/** Connects a new dedicated calendar, from the Integrations screen. */
export async function connectCalendar(page: Page, providerName: string, providerAccount: string) {
  await grantConsent(page, `Connect ${providerName}`, providerAccount);
  await page.getByRole('button', { name: 'Start syncing' }).click();
  await expect(getProviderCard(page, providerName)).toContainText('synced just now');
}

export async function listRemoteEvents(provider: CalendarProvider, providerAccount: string) {
  const response = await sendDevRequest('GET', `/providers/${provider}/calendars`);
  const calendars = (await response.json()) as { account: string; events: RemoteEvent[] }[];
  return calendars
    .filter(({ account }) => account === providerAccount)
    .flatMap(({ events }) => events);
}

/** Edits the event as the provider's user would, which sends the provider's webhook. */
export async function editRemoteEvent(
  provider: CalendarProvider,
  event: RemoteEvent,
  changes: Partial<RemoteEvent>,
) {
  const calendarPath = `/providers/${provider}/calendars/${encodeURIComponent(event.calendarId)}`;
  await sendDevRequest('PATCH', `${calendarPath}/events/${event.id}`, changes);
}

export async function revokeProviderAccount(provider: CalendarProvider, providerAccount: string) {
  await sendDevRequest('POST', `/providers/${provider}/accounts/${providerAccount}/revoke`);
}
