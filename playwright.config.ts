import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/printing/chromium';
import { APP_URL, PHONE_VIEWPORT } from './e2e/support/environment';

export default defineConfig({
  outputDir: 'output/playwright',
  globalSetup: './e2e/support/waitForServers.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  projects: ['flows', 'screenshots'].map((name) => ({ name, testDir: `e2e/${name}` })),
  use: {
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    // Sheets appear at once, so that a tap never aims at a moving button.
    contextOptions: { reducedMotion: 'reduce' },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'npm run dev',
    url: `${APP_URL}/status`,
    reuseExistingServer: true,
    timeout: 300_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
});
