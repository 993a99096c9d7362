import { findDepositIssue } from '../forms/deposit';
import { getDocumentIdentity, getInvoiceIdentity, type RegisterEntry } from '../invoiceRegister';
import { isTotalTooLarge } from '../money';
import { calculateTotals } from '../totals';
import { BackupError } from './backupError';
import type { BackupDocument, BackupJob, BackupRecords } from './schema';

/** Adds `key` to `keys`, and returns false when it was there already. */
function addUnique(keys: Set<string>, key: string): boolean {
  return !keys.has(key) && Boolean(keys.add(key));
}

function collectUnique(keys: string[], location: string): Set<string> {
  const uniqueKeys = new Set<string>();
  const index = keys.findIndex((key) => !addUnique(uniqueKeys, key));
  if (index >= 0) throw new BackupError('damaged', `${location}.${index}`);
  return uniqueKeys;
}

function hasValidAmounts({ lineItems, currency, depositAmount }: BackupJob): boolean {
  const { total } = calculateTotals(lineItems, currency);
  return !isTotalTooLarge(total, currency) && !findDepositIssue(depositAmount, total, currency);
}

function matchesSnapshot({ kind, documentNumber, revision, snapshot }: BackupDocument): boolean {
  return (
    snapshot.kind === kind &&
    snapshot.documentNumber === documentNumber &&
    snapshot.totals.lineNets.length === snapshot.lineItems.length &&
    (snapshot.kind === 'invoice' || snapshot.revision === revision)
  );
}

/** A completed or paid job has exactly one invoice that is not void, in the job's state. Other jobs have none. */
function hasValidInvoice(job: BackupJob, entriesByIdentity: Map<string, RegisterEntry>): boolean {
  const [invoice, ...otherInvoices] = job.documents.filter(
    ({ kind, voidedAt }) => kind === 'invoice' && voidedAt === null,
  );
  if (job.status !== 'completed' && job.status !== 'paid') return !invoice && job.invoiceNumber === null;
  const entry = invoice && entriesByIdentity.get(getDocumentIdentity(invoice));
  return (
    otherInvoices.length === 0 &&
    entry?.invoiceNumber === job.invoiceNumber &&
    entry.status === (job.status === 'paid' ? 'paid' : 'issued') &&
    entry.paidDate === job.paidDate
  );
}

/**
 * Checks the keys of `records`, and returns a function to call with each job in turn. That function returns the name of
 * the job's first field that contradicts `records`, an earlier job or the job itself, or null.
 */
export function createJobChecker(records: BackupRecords): (job: BackupJob) => string | null {
  const { clients, invoiceRegister } = records;
  const registerKeys = invoiceRegister.map((entry) => `${entry.duplicateIndex} ${entry.invoiceNumber}`);
  collectUnique(registerKeys, 'invoiceRegister');
  const clientIds = collectUnique(
    clients.map(({ id }) => id),
    'clients',
  );
  const estimateNumbers = collectUnique(records.estimateNumbers, 'estimateNumbers');
  const entriesByIdentity = new Map(invoiceRegister.map((entry) => [getInvoiceIdentity(entry), entry]));
  const usedKeys = new Set<string>();

  function isRegisteredOnce(identity: string): boolean {
    return entriesByIdentity.has(identity) && addUnique(usedKeys, `invoice ${identity}`);
  }

  function isValidDocument(document: BackupDocument, job: BackupJob): boolean {
    const { id, kind, revision, documentNumber } = document;
    const hasValidNumber =
      kind === 'estimate' ? documentNumber === job.estimateNumber : isRegisteredOnce(getDocumentIdentity(document));
    return (
      hasValidNumber &&
      matchesSnapshot(document) &&
      addUnique(usedKeys, `document ${id}`) &&
      addUnique(usedKeys, `revision ${job.id} ${kind} ${revision}`)
    );
  }

  return (job) => {
    if (!addUnique(usedKeys, `job ${job.id}`)) return 'id';
    if (job.clientId !== null && !clientIds.has(job.clientId)) return 'clientId';
    if (job.estimateNumber !== null && !estimateNumbers.has(job.estimateNumber)) return 'estimateNumber';
    if (!hasValidAmounts(job)) return 'lineItems';
    if (!job.documents.every((document) => isValidDocument(document, job))) return 'documents';
    return hasValidInvoice(job, entriesByIdentity) ? null : 'invoiceNumber';
  };
}
