import { defineConfig } from '@playwright/test';

import { testTimeZone } from './e2e/support/environment';
import { findChromium } from './scripts/findChromium';

const screenshotViewports = {
  'small-phone': { width: 360, height: 640 },
  'large-phone': { width: 430, height: 932 },
};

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
    ...Object.entries(screenshotViewports).map(([name, viewport]) => ({
      name,
      testDir: 'e2e/screenshots',
      timeout: 240_000,
      use: { viewport },
    })),
  ],
});
