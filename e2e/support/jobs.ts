import { expect, type Locator, type Page } from '@playwright/test';

import type { AppDriver } from './AppDriver';
import { waitUntilSettled } from './screens';

export const LINES = [
  { description: 'Replace breaker panel', quantity: '1', unit: 'ea', unitPrice: '640', discount: '', net: '$640.00' },
  { description: '12/2 cable', quantity: '42.5', unit: 'ft', unitPrice: '1.80', discount: '', net: '$76.50' },
  { description: 'Labor', quantity: '6', unit: 'h', unitPrice: '85', discount: '10', net: '$459.00' },
];

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

/** The screen or sheet that is leaving can hold a button of the same name. */
async function tapWhenSettled(button: Locator) {
  await button.waitFor();
  await waitUntilSettled(button.page());
  await button.tap();
}

/** Taps the visible button with exactly this name. Screens lower in the stack stay in the page, hidden. */
export function tapButton(page: Page, name: string | RegExp) {
  return tapWhenSettled(page.getByRole('button', { name, exact: true }).last());
}

/** Opens the first job with this title from the Jobs list. */
export async function openJob(page: Page, title: string) {
  await page.getByRole('button', { name: title }).first().tap();
  await page.getByRole('heading', { name: title }).waitFor();
}

/** Opens the overflow sheet of Job Detail and taps an action in it. */
export async function chooseAction({ page, t }: AppDriver, name: string) {
  await tapButton(page, t('common.moreActions'));
  await tapWhenSettled(page.getByRole('dialog').getByRole('button', { name }));
}

/** From the Jobs list, quotes `LINES` to a new client and opens the Estimate Preview. */
export async function quoteJob({ page, t }: AppDriver) {
  await tapButton(page, t('jobs.newJob'));
  await getField(page, t('editor.title')).fill('Kitchen rewire');
  await getField(page, t('editor.client.name')).fill('Harlow Bakery');
  await page.getByRole('button', { name: t('editor.items.add') }).tap();
  for (const [index, line] of LINES.entries()) {
    await expect(page.getByRole('heading', { name: t('editor.item.title', { number: index + 1 }) })).toBeVisible();
    await expect(getField(page, t('editor.item.description'))).toBeFocused();
    for (const field of ['description', 'quantity', 'unit', 'unitPrice', 'discount']) {
      await getField(page, t(`editor.item.${field}`)).fill(line[field]);
    }
    await tapButton(page, t(index < LINES.length - 1 ? 'editor.item.addAnother' : 'common.done'));
  }
  await tapButton(page, t('editor.preview'));
}
