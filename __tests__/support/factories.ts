import { TZDate } from '@date-fns/tz';

import { saveEntitlement } from '@/db/entitlement';
import { completeJob } from '@/db/invoices';
import { saveJob } from '@/db/jobs';
import { requireProfile, saveProfile } from '@/db/profile';
import { sendDocument } from '@/dev/sampleData';
import { toClientFormValues, clientSchema } from '@/domain/forms/client';
import { createEmptyJob } from '@/domain/forms/job';
import { createDefaultProfile } from '@/domain/forms/profile';
import { PRODUCT_IDS } from '@/domain/products';

import { openTestDatabase } from './testDatabase';

export function createInstant(timestamp, timeZone = 'America/New_York') {
  return new TZDate(Date.parse(timestamp), timeZone);
}

export const NOW = createInstant('2027-03-05T15:00:00Z');

export function buildProfile(overrides = {}) {
  return { ...createDefaultProfile({ country: 'US', currency: 'USD' }), name: 'Sample Electric', ...overrides };
}

export function buildLine(overrides = {}) {
  const line = { description: 'Labor', quantity: '1', unit: 'h', unitPrice: '100', taxRate: '0' };
  return { ...line, discountType: 'none', discountValue: '0', ...overrides };
}

export function buildJob(overrides = {}) {
  const job = { title: 'Kitchen rewire', clientName: 'Sample Bakery', lineItems: [buildLine()] };
  return { ...createEmptyJob(buildProfile()), ...job, ...overrides };
}

export function buildClient(overrides = {}) {
  return { ...clientSchema.parse(toClientFormValues({ name: 'Sample Bakery' })), ...overrides };
}

export function grantPro(database, expiresAt = '2099-01-01T00:00:00.000Z') {
  saveEntitlement(database, {
    productId: PRODUCT_IDS.yearly,
    active: true,
    expiresAt,
    lastCheckedAt: '2027-01-01T00:00:00.000Z',
  });
}

/** Opens a test database with a saved profile, on the free tier unless `isPro`. */
export async function openAccount({ isPro = false, profile = {} } = {}) {
  const account = await openTestDatabase();
  if (isPro) grantPro(account.database);
  saveProfile(account.database, buildProfile(profile), NOW);
  return account;
}

/** Saves a draft in the profile's currency and returns its id. */
export function addJob(database, overrides = {}, now = NOW) {
  return saveJob(database, null, buildJob({ currency: requireProfile(database).currency, ...overrides }), now);
}

export function addCompletedJob(database, overrides = {}, now = NOW) {
  const jobId = addJob(database, overrides, now);
  completeJob(database, jobId, 'en', now);
  return jobId;
}

export function sendEstimate(database, jobId, now = NOW) {
  return sendDocument(database, jobId, 'estimate', 'en', now);
}

export function sendInvoice(database, jobId, now = NOW) {
  return sendDocument(database, jobId, 'invoice', 'en', now);
}

/** Returns the code of the `RuleError` that `action` throws, or null when it succeeds. */
export function getRefusalCode(action) {
  try {
    action();
    return null;
  } catch (error) {
    if (error.name !== 'RuleError') throw error;
    return error.code;
  }
}
