import { defineConfig } from '@playwright/test';

import { findChromium } from '../../dev/printing/chromium';

// These tests print documents without the app, so they start no server.
export default defineConfig({
  outputDir: '../../output/playwright-documents',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  reporter: 'list',
  use: { launchOptions: { executablePath: findChromium() } },
});
