import Big from 'big.js';
import { unparse } from 'papaparse';

import type { ShareRequest } from '@/adapters/documents';
import type { RegionalSettings } from '@/adapters/system';
import { listRegisterEntries } from '@/db/invoiceRegister';
import { type ProgressListener, runInBatches } from '@/domain/batches';
import { formatDecimalInput } from '@/domain/decimalInput';
import { createFileName } from '@/domain/fileName';
import type { RegisterEntry } from '@/domain/invoiceRegister';
import type { DateRange } from '@/domain/period';
import type { DecimalString } from '@/domain/primitives';
import type { Translate } from '@/locales/translator';

import type { Account } from './account';
import { writeExportedFile } from './exportedFiles';

/** Without it, Excel reads the file in the computer's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
/** Spreadsheets there separate cells with semicolons, although numbers have a decimal point. */
const SEMICOLON_COUNTRIES = ['CH', 'LI'];
// Papa Parse's own pattern misses multiline cells, leading spaces and full-width signs.
const FORMULA_START = /^([\t\r]|\s*[=+\-@＝＋－＠])/;

interface Column {
  header: string;
  getCell(entry: RegisterEntry): string | null;
}

/** Highest rate first. */
function listTaxRates(entries: RegisterEntry[]): DecimalString[] {
  const taxRates = new Set(entries.flatMap(({ taxGroups }) => taxGroups.map(({ taxRate }) => taxRate)));
  return [...taxRates].sort((first, second) => new Big(second).cmp(first));
}

function createColumns(taxRates: DecimalString[], t: Translate, { decimalSeparator }: RegionalSettings): Column[] {
  const formatNumber = (value?: DecimalString | null): string => formatDecimalInput(value ?? '', decimalSeparator);
  const textFields = [
    'issueDate',
    'supplyDate',
    'dueDate',
    'paidDate',
    'clientName',
    'clientCompany',
    'clientTaxNumber',
    'title',
    'currency',
  ] as const;
  return [
    { header: t('backup.csv.columns.invoiceNumber'), getCell: (entry) => entry.invoiceNumber },
    { header: t('backup.csv.columns.status'), getCell: (entry) => t(`backup.csv.statuses.${entry.status}`) },
    ...textFields.map((field): Column => ({
      header: t(`backup.csv.columns.${field}`),
      getCell: (entry) => entry[field],
    })),
    ...taxRates.flatMap((rate) =>
      (['net', 'tax'] as const).map((field): Column => ({
        header: t(`backup.csv.rateColumns.${field}`, { rate: formatNumber(rate) }),
        getCell: ({ taxGroups }) => formatNumber(taxGroups.find(({ taxRate }) => taxRate === rate)?.[field]),
      })),
    ),
    ...(['subtotal', 'tax', 'total', 'depositAmount'] as const).map((field): Column => ({
      header: t(`backup.csv.columns.${field}`),
      getCell: (entry) => formatNumber(entry[field]),
    })),
  ];
}

/** Writes the register's invoices that were issued in `range` as a CSV file, and returns the request that shares it. */
export async function writeInvoiceCsv(
  account: Account,
  range: DateRange,
  t: Translate,
  onProgress?: ProgressListener,
): Promise<ShareRequest> {
  const region = account.adapters.system.getRegionalSettings();
  const delimiter = region.decimalSeparator === ',' || SEMICOLON_COUNTRIES.includes(region.country ?? '') ? ';' : ',';
  const formatRows = (rows: (string | null)[][]): string =>
    unparse(rows, { delimiter, newline: LINE_END, escapeFormulae: FORMULA_START }) + LINE_END;

  const entries = listRegisterEntries(account.database, range);
  const columns = createColumns(listTaxRates(entries), t, region);
  const parts = [BYTE_ORDER_MARK, formatRows([columns.map(({ header }) => header)])];
  await runInBatches(
    entries,
    (batch) => parts.push(formatRows(batch.map((entry) => columns.map(({ getCell }) => getCell(entry))))),
    onProgress,
  );

  const mimeType = 'text/csv';
  const dialogTitle = t('backup.csv.fileName', { startDate: range.startDate, endDate: range.endDate });
  const path = await writeExportedFile(account, mimeType, createFileName([dialogTitle], 'csv'), parts.join(''));
  return { path, mimeType, dialogTitle };
}
