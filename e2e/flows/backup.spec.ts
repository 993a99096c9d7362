import { AppDriver } from '../support/AppDriver';
import { expect, test } from '../support/fixtures';

test('a backup moves the jobs and the numbering to a new phone', async ({ app, page, t, browser }) => {
  await app.open({ data: 'sampleData', path: '/settings' });
  const nextNumber = await page.getByText(/^INV-\d+$/).innerText();
  await page.getByRole('button', { name: t('backup.title') }).tap();
  await page.getByRole('button', { name: t('backup.create.action') }).tap();
  const file = await app.readSharedFile();
  expect(file.name).toBe('Siteslip backup 2027-03-15.json');
  await page.getByRole('button', { name: t('backup.create.saved') }).tap();
  await expect(page.getByText('Mar 15, 2027')).toBeVisible();

  const newPage = await (await browser.newContext()).newPage();
  const newPhone = new AppDriver(newPage);
  await newPhone.open({ data: 'noProfile', email: app.credentials!.session.email });
  await newPhone.pickFile(() => newPage.getByRole('button', { name: t('backup.restore.action') }).tap(), {
    name: 'renamed.txt',
    mimeType: 'text/plain',
    buffer: file.bytes,
  });
  const sheet = newPage.getByRole('dialog');
  await sheet.getByRole('button', { name: t('backup.restore.continue') }).tap();
  await sheet.getByRole('button', { name: t('backup.restore.confirm'), exact: true }).tap();
  await expect(newPage.getByText('Harlow Bakery').first()).toBeVisible();

  await newPhone.navigateTo('/settings');
  await expect(newPage.getByText(nextNumber)).toBeVisible();
  await newPage.context().close();
});

test("the month's invoices are exported in the region's CSV form", async ({ app, page, t }) => {
  await app.open({ data: 'sampleData', region: 'FR', language: 'en', path: '/settings/backup' });
  await page.getByRole('radio', { name: t('dashboard.units.month') }).tap();
  await page.getByRole('button', { name: t('backup.csv.action') }).tap();
  const { name, bytes } = await app.readSharedFile();
  expect(name).toBe('Invoices 2027-03-01 to 2027-03-31.csv');
  expect(bytes.toString()).toMatch(/^\ufeffInvoice number;Status;.*\r\n(.*;2027-03-\d\d;.*;EUR;.*\d,\d\d;.*\r\n)+$/);
});
