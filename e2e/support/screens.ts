import AxeBuilder from '@axe-core/playwright';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';

import { PHONE, SMALL_PHONE } from './environment';

const OUTPUT_DIRECTORY = 'output/screenshots';
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
/** Rules about a web page's title and a keyboard's scrolling, which a phone app does not have. */
const WEB_ONLY_RULES = ['document-title', 'scrollable-region-focusable'];
const LARGE_FONT_SCALE = 2;
const QUIET_PERIOD_MS = 200;
const MAX_SETTLE_MS = 3000;

// An emulation setting lasts as long as the session that made it.
const sessionsByPage = new WeakMap<Page, CDPSession>();

export async function emulatePhone(page: Page, { viewport, insets }: typeof PHONE) {
  const session = sessionsByPage.get(page) ?? (await page.context().newCDPSession(page));
  sessionsByPage.set(page, session);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
  // An open sheet measures itself again only on a resize, so the insets must have arrived by then.
  await waitUntilSettled(page);
  await page.setViewportSize(viewport);
}

/** Waits until layout and animations have stopped changing the DOM. */
export async function waitUntilSettled(page: Page) {
  await page.evaluate(
    ([quietPeriodMs, maxSettleMs]) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, quietPeriodMs);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        });
        observer.observe(document, { attributes: true, childList: true, subtree: true });
        setTimeout(() => observer.disconnect(), maxSettleMs);
      }),
    [QUIET_PERIOD_MS, MAX_SETTLE_MS],
  );
}

/** Reports each WCAG A and AA violation of the current screen as a failure, and lets the test go on. */
export async function checkAccessibility(page: Page, label = 'the screen') {
  await waitUntilSettled(page);
  // axe cannot run inside the document preview, whose frame has scripts turned off.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(WCAG_TAGS)
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  const problems = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 300)}`),
  );
  expect.soft(problems, `accessibility violations in ${label}`).toEqual([]);
}

/** Saves an image, with `scrollTarget` scrolled to the top of its scroll view. */
async function saveScreenshot(page: Page, fileName: string, scrollTarget?: Locator) {
  await waitUntilSettled(page);
  await scrollTarget?.evaluate((element) => element.scrollIntoView({ block: 'start', behavior: 'instant' }));
  const path = `${OUTPUT_DIRECTORY}/${fileName}.png`;
  await page.screenshot({ path, animations: 'disabled' });
}

/** Saves the current state as `<name>-<light|dark>-<390|320>.png`, and checks its accessibility in both appearances. */
export async function captureScreen(page: Page, name: string, scrollTarget?: Locator) {
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  for (const phone of [SMALL_PHONE, PHONE]) {
    await emulatePhone(page, phone);
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      await saveScreenshot(page, `${name}-${colorScheme}-${phone.viewport.width}`, scrollTarget);
      if (phone === PHONE) await checkAccessibility(page, `${name} (${colorScheme})`);
    }
  }
  if (wasDark) await page.emulateMedia({ colorScheme: 'dark' });
}

function setFontScale(page: Page, scale: number) {
  return page.evaluate((newScale) => window.siteslipControls!.setFontScale(newScale), scale);
}

/** Saves the current state with 200% text as `<name>-large-<390|320>.png`, then restores the text size. */
export async function captureLargeText(page: Page, name: string, scrollTarget?: Locator) {
  await setFontScale(page, LARGE_FONT_SCALE);
  for (const phone of [SMALL_PHONE, PHONE]) {
    await emulatePhone(page, phone);
    await waitUntilSettled(page);
    // Text sizes that depend on the window are read again from the resized screen.
    await setFontScale(page, LARGE_FONT_SCALE);
    await saveScreenshot(page, `${name}-large-${phone.viewport.width}`, scrollTarget);
  }
  await setFontScale(page, 1);
  await waitUntilSettled(page);
}
