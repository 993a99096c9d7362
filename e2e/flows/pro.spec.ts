import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

const SAMPLE_CLIENT = /Harlow Bakery/;

test('Pro is bought, expires while the app is open, and renews by itself', async ({ app, page, t }) => {
  const clientRow = page.getByRole('button', { name: SAMPLE_CLIENT });
  await app.open({ data: 'sampleData', path: '/clients' });
  await page.getByRole('button', { name: t('pro.getPro') }).tap();
  await page.getByRole('button', { name: t('pro.subscribeFor.yearly', { price: '$59.99' }) }).tap();
  await expect(clientRow).toBeVisible();

  await app.setTier('expired');
  await expect(page.getByText(t('clients.teaser.expiredBody'))).toBeVisible();

  await app.simulate({ isConnected: false, tier: 'pro' });
  await app.simulate({ isConnected: true });
  await expect(clientRow).toBeVisible();
});

test("a second phone gets the account's subscription from the server", async ({ app, context }) => {
  await app.open({ tier: 'pro' });
  const secondPhone = new AppDriver(await context.browser()!.newPage({ baseURL: app.page.url() }));
  await secondPhone.open({ email: app.credentials!.session.email, path: '/settings/subscription' });
  await expect(secondPhone.page.getByText(app.t('pro.subscription.active.body'))).toBeVisible();
  await secondPhone.page.close();
});

test('a client is imported, edited, found and deleted', async ({ app, page, t }) => {
  const tapButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true }).tap();
  await app.open({ data: 'sampleData', tier: 'pro', path: '/clients' });
  await tapButton(t('clients.fromContacts'));
  await expect(page.getByLabel(t('clients.fields.name'), { exact: true })).toHaveValue('Sample Contact');
  await tapButton(t('clients.save'));

  await page.getByRole('searchbox', { name: t('clients.search') }).fill('joinery');
  await expect(page.getByRole('button', { name: SAMPLE_CLIENT })).toBeHidden();
  await tapButton(/Sample Contact/);
  await tapButton(t('common.edit'));
  await page.getByLabel(t('clients.fields.name'), { exact: true }).fill('Renamed Contact');
  await tapButton(t('clients.save'));
  await expect(page.getByRole('heading', { name: 'Renamed Contact' })).toBeVisible();

  await tapButton(t('common.moreActions'));
  await tapButton(t('clients.delete.action'));
  await page
    .getByRole('dialog', { name: t('clients.delete.title', { name: 'Renamed Contact' }) })
    .getByRole('button', { name: t('clients.delete.action') })
    .tap();
  await expect(page.getByText(t('clients.noResults.title'))).toBeVisible();
});
