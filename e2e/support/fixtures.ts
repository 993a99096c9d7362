import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/domain/languages';
import type { Translate } from '@/locales/translator';

import { AppDriver } from './AppDriver';

/** Chromium logs every failure status, also one that the app handles, such as a wrong sign-in code. */
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

interface Fixtures {
  /** The phone's language, for `test.use`. Defaults to the language of the region that `app.open` is given. */
  language: Language | undefined;
  /** Errors that the test provokes. Any other page error or console error fails it. */
  expectedErrors: RegExp | undefined;
  app: AppDriver;
  /** Another phone, with storage of its own. */
  secondApp: AppDriver;
  t: Translate;
}

async function driveApp(
  app: AppDriver,
  expectedErrors: RegExp | undefined,
  runTest: (app: AppDriver) => Promise<void>,
) {
  const errors: string[] = [];
  app.page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
  app.page.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) errors.push(message.text());
  });
  await runTest(app);
  const unexpectedErrors = errors.filter((error) => !expectedErrors?.test(error));
  expect(unexpectedErrors, 'page and console errors').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  language: [undefined, { option: true }],
  expectedErrors: [undefined, { option: true }],
  app: ({ page, language, expectedErrors }, runTest) =>
    driveApp(new AppDriver(page, language), expectedErrors, runTest),
  secondApp: async ({ browser, language, expectedErrors }, runTest) => {
    const page = await browser.newPage();
    await driveApp(new AppDriver(page, language), expectedErrors, runTest);
    await page.close();
  },
  t: ({ app }, runTest) => runTest(app.t),
});

/** Declares the tests of `declareTests` once in each of English, German, Japanese and Thai. */
export function describeInLanguages(declareTests: (language: Language) => void) {
  for (const language of ['en', 'de', 'ja', 'th'] as const) {
    test.describe(`in ${language}`, { tag: `@${language}` }, () => {
      test.use({ language });
      declareTests(language);
    });
  }
}

export { expect };
