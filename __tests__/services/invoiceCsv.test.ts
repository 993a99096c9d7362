import { parse } from 'papaparse';

import { markJobPaid } from '@/db/invoices';
import { deleteJob } from '@/db/jobs';
import { createRegionalSettings } from '@/dev/regions';
import { getPeriod } from '@/domain/period';
import { createTranslator } from '@/locales/translator';
import { writeInvoiceCsv } from '@/services/invoiceCsv';

import { openPhone } from '../support/backups';
import { addCompletedJob, buildLine, createInstant, NOW } from '../support/factories';

let account;

beforeEach(async () => {
  account = await openPhone();
});

async function exportMarch(regionalSettings = createRegionalSettings('US')) {
  account.adapters.simulation.updateSettings({ regionalSettings });
  const { path } = await writeInvoiceCsv(account, getPeriod('month', '2027-03-01'), createTranslator('en'));
  return account.adapters.files.readText(path);
}

const exportRows = async () => parse(await exportMarch(), { header: true, skipEmptyLines: true }).data;

test('a French export has a byte order mark, semicolons, quoted text and decimal commas', async () => {
  const lineItems = [buildLine({ unitPrice: '87.5', taxRate: '20' })];
  addCompletedJob(account.database, { clientName: 'Café "Démo"; Annexe', currency: 'EUR', lineItems });
  expect((await exportMarch(createRegionalSettings('FR'))).split('\r\n')).toEqual([
    '\ufeffInvoice number;Status;Issue date;Supply date;Due date;Paid date;Client;Company;Client tax number;Job;Currency;Net at 20%;Tax at 20%;Net;Tax;Total;Deposit',
    'INV-0001;Unpaid;2027-03-05;2027-03-05;2027-04-04;;"Café ""Démo""; Annexe";;;Kitchen rewire;EUR;87,50;17,50;87,50;17,50;105,00;',
    '',
  ]);
});

test('a Swiss export has semicolons and decimal points', async () => {
  addCompletedJob(account.database);
  expect(await exportMarch({ ...createRegionalSettings('US'), country: 'CH' })).toContain(';0.00;100.00;');
});

test('each tax rate has its own net and tax columns', async () => {
  const lineItems = [
    buildLine({ quantity: '3', unitPrice: '105', taxRate: '10' }),
    buildLine({ unitPrice: '540', taxRate: '8' }),
  ];
  addCompletedJob(account.database, { currency: 'JPY', lineItems });
  addCompletedJob(account.database, { lineItems: [buildLine({ taxRate: '8.875' })] });
  expect(await exportRows()).toMatchObject([
    { 'Net at 10%': '315', 'Tax at 10%': '32', 'Tax at 8%': '43', 'Tax at 8.875%': '', Total: '930' },
    { 'Net at 10%': '', 'Net at 8.875%': '100.00', 'Tax at 8.875%': '8.88', Total: '108.88' },
  ]);
});

test("the period's paid, unpaid and deleted invoices are listed, and no others", async () => {
  const { database } = account;
  addCompletedJob(database, {}, createInstant('2027-02-28T23:00:00Z'));
  markJobPaid(database, addCompletedJob(database), '2027-03-05', NOW);
  deleteJob(database, addCompletedJob(database), NOW);
  addCompletedJob(database, {}, createInstant('2027-04-01T03:00:00Z'));
  const rows = (await exportRows()).map((row) => `${row['Invoice number']} ${row.Status}`);
  expect(rows).toEqual(['INV-0002 Paid', 'INV-0003 Void', 'INV-0004 Unpaid']);
});

test.each(['=1+1', '+33 Bakery', '-2+3', '@SUM(A1)', '＝1+1', '=1\n+1'])(
  'the name %j stays text',
  async (clientName) => {
    addCompletedJob(account.database, { clientName });
    expect((await exportRows())[0].Client).toBe(`'${clientName}`);
  },
);
