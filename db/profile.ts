import { and, eq, getTableColumns, isNull } from 'drizzle-orm';

import { toTimestamp } from '@/domain/calendarDate';
import { assertFormatAllowed } from '@/domain/entitlement';
import { parseInput } from '@/domain/forms/fields';
import { type BusinessProfile, createProfileSchema, toProfileFormValues } from '@/domain/forms/profile';
import { RuleError } from '@/domain/ruleError';
import { createIssuer } from '@/domain/snapshots';

import { type Database, runTransaction } from './database';
import { getStoredAllowance } from './entitlement';
import { documents, jobs, profile, SINGLETON_ID } from './schema';

const profileSchema = createProfileSchema('.');
const { id: idColumn, updatedAt: _updatedAtColumn, ...profileColumns } = getTableColumns(profile);

/** Returns null until the profile is first saved. */
export function getProfile(database: Database): BusinessProfile | null {
  return database.select(profileColumns).from(profile).get() ?? null;
}

export function requireProfile(database: Database): BusinessProfile {
  const businessProfile = getProfile(database);
  if (!businessProfile) throw new RuleError('profileRequired');
  return businessProfile;
}

/** Copies the business details onto the invoices that are unpaid and cannot have reached a client yet. */
export function refreshUnsharedInvoices(transaction: Database): void {
  const issuer = createIssuer(requireProfile(transaction));
  const unsharedInvoices = transaction
    .select({ id: documents.id, snapshot: documents.snapshot })
    .from(jobs)
    .innerJoin(documents, and(eq(documents.jobId, jobs.id), eq(documents.kind, 'invoice')))
    .where(
      and(
        eq(jobs.status, 'completed'),
        isNull(documents.sentAt),
        isNull(documents.askedAt),
        isNull(documents.voidedAt),
      ),
    )
    .all();
  for (const { id, snapshot } of unsharedInvoices) {
    transaction
      .update(documents)
      .set({ snapshot: { ...snapshot, issuer } })
      .where(eq(documents.id, id))
      .run();
  }
}

/** Stores `businessProfile` as it is, whatever the entitlement allows. */
export function writeProfile(transaction: Database, businessProfile: BusinessProfile, now: Date): void {
  const values = { ...businessProfile, updatedAt: toTimestamp(now) };
  transaction
    .insert(profile)
    .values({ ...values, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: idColumn, set: values })
    .run();
}

/** A default format that has become restricted may be kept, but not newly chosen. */
export function saveProfile(database: Database, input: BusinessProfile, now: Date): void {
  const values = parseInput(profileSchema, toProfileFormValues(input, '.'));
  runTransaction(database, (transaction) => {
    if (values.defaultFormat !== getProfile(transaction)?.defaultFormat) {
      assertFormatAllowed(values.defaultFormat, getStoredAllowance(transaction, now), values.taxNumber);
    }
    writeProfile(transaction, values, now);
    refreshUnsharedInvoices(transaction);
  });
}

/** Changes some fields of the saved profile, such as `defaultFormat` or `language`. */
export function updateProfile(database: Database, changes: Partial<BusinessProfile>, now: Date): void {
  saveProfile(database, { ...requireProfile(database), ...changes }, now);
}
