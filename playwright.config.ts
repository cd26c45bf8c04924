import { defineConfig } from '@playwright/test';

import { testTimeZone } from './e2e/support/environment';
import { findChromium } from './scripts/findChromium';

export default defineConfig({
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: testTimeZone,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e/acceptance' },
    { name: 'screenshots', testDir: 'e2e/screenshots', timeout: 240_000 },
  ],
});
