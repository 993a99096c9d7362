import { assertFormatAllowed } from '@/domain/entitlement';
import type { FormatId } from '@/domain/formats';
import type { Job } from '@/domain/job';
import { type Language, LANGUAGES, resolveDocumentLanguage } from '@/domain/languages';
import { RuleError } from '@/domain/ruleError';

import { type Database, runTransaction } from './database';
import { updateDocument } from './documentRecords';
import { getStoredAllowance } from './entitlement';
import { requireJob, updateJob } from './jobRecords';
import { type DocumentTarget, type ResolvedDocument, resolveDocument } from './preview';
import { requireProfile } from './profile';

function requireStylableDocument(
  database: Database,
  target: DocumentTarget,
  now: Date,
): ResolvedDocument & { job: Job } {
  const job = requireJob(database, target.jobId, 'changeStyle');
  const document = resolveDocument(database, job, target, now);
  if (document.stored?.voidedAt) throw new RuleError('actionNotAllowed', { status: 'void', action: 'changeStyle' });
  return { ...document, job };
}

/** Sets the job's format. An issued invoice changes only when it is the `target`. */
export function setDocumentFormat(database: Database, target: DocumentTarget, formatId: FormatId, now: Date): void {
  runTransaction(database, (transaction) => {
    const { job, snapshot, stored } = requireStylableDocument(transaction, target, now);
    assertFormatAllowed(formatId, getStoredAllowance(transaction, now), snapshot.issuer.taxNumber);
    if (stored?.kind === 'invoice') updateDocument(transaction, stored.id, { formatId });
    updateJob(transaction, job, { formatId }, now);
  });
}

/** Sets the job's language override; null follows the profile and the app. An issued invoice changes only as the `target`. */
export function setDocumentLanguage(
  database: Database,
  target: DocumentTarget,
  language: Language | null,
  appLanguage: Language,
  now: Date,
): void {
  if (language !== null && !LANGUAGES.includes(language)) throw new RuleError('invalidInput', { language });
  runTransaction(database, (transaction) => {
    const { job, stored } = requireStylableDocument(transaction, target, now);
    if (stored?.kind === 'invoice') {
      const invoiceLanguage = resolveDocumentLanguage(language, requireProfile(transaction).language, appLanguage);
      updateDocument(transaction, stored.id, { language: invoiceLanguage });
    }
    updateJob(transaction, job, { language }, now);
  });
}
