import { randomBytes } from 'node:crypto';
import { expect } from '@playwright/test';

import { Account, type Profile } from '../../dev/demo/Account';
import { findMailedCode } from '../../dev/demo/mailSink';
import { getAllDayValue, getTimedValue } from '../../dev/demo/relativeDates';
import { seedDemo } from '../../dev/demo/seedDemo';
import { getServerUrl, testTimeZone } from './environment';

const createEmailTag = () => `.${randomBytes(3).toString('hex')}`;

export function createUniqueEmail(name = 'sam') {
  return `${name}${createEmailTag()}@example.com`;
}

/** Signs a new user up through the API. */
export function createAccount(displayName = 'Ana Moreno', profile: Partial<Profile> = {}) {
  return Account.signUp(getServerUrl(), {
    displayName,
    email: createUniqueEmail(displayName.match(/[a-z]+/i)?.[0].toLowerCase()),
    password: 'correct horse battery',
    timeZone: testTimeZone,
    ...profile,
  });
}

/** Creates a separate copy of the demo's people and projects. */
export function createDemo() {
  return seedDemo(getServerUrl(), testTimeZone, createEmailTag());
}

export async function waitForMailedCode(email: string) {
  await expect.poll(() => findMailedCode(getServerUrl(), email)).toBeDefined();
  return (await findMailedCode(getServerUrl(), email))!;
}

/** Returns the API value of the day `dayOffset` days from today: timed with `time`, else all-day. */
export function getRelativeDate(dayOffset: number, time?: string) {
  return time
    ? getTimedValue(testTimeZone, dayOffset, time)
    : getAllDayValue(testTimeZone, dayOffset);
}
