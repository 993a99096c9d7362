import { addDays } from 'date-fns/addDays';

import { saveClient } from '@/db/clients';
import { type Database, runTransaction } from '@/db/database';
import { getEntitlement, saveEntitlement } from '@/db/entitlement';
import { completeJob, markJobPaid } from '@/db/invoices';
import { cancelJob, saveJob, startJob } from '@/db/jobs';
import { saveProfile } from '@/db/profile';
import { entitlement } from '@/db/schema';
import { answerShareQuestion, prepareShare, recordShare } from '@/db/sharing';
import { toCalendarDate, toTimestamp } from '@/domain/calendarDate';
import type { DocumentKind } from '@/domain/document';
import { createEmptyJob } from '@/domain/forms/job';
import type { Language } from '@/domain/languages';
import { PRODUCT_IDS } from '@/domain/products';

import { DAYTON_ELECTRICIAN } from './daytonElectrician';
import { LYON_ELECTRICIAN } from './lyonElectrician';
import { OSAKA_CARPENTER } from './osakaCarpenter';
import type { SampleBusiness } from './sampleBusiness';

const SAMPLE_BUSINESSES = { US: DAYTON_ELECTRICIAN, FR: LYON_ELECTRICIAN, JP: OSAKA_CARPENTER };

type SampleCountry = keyof typeof SAMPLE_BUSINESSES;

type Step = 'estimate' | 'start' | 'invoice' | 'pay' | 'cancel';

interface JobHistory {
  jobIndex: number;
  clientIndex: number;
  /** Each value counts the days before today. */
  created: number;
  steps: Partial<Record<Step, number>>;
}

// Four jobs are active, so the free tier has room for one more.
const RECENT_JOBS: JobHistory[] = [
  { jobIndex: 3, clientIndex: 2, created: 37, steps: { estimate: 37, invoice: 35 } },
  { jobIndex: 6, clientIndex: 4, created: 24, steps: { estimate: 24, cancel: 18 } },
  { jobIndex: 4, clientIndex: 3, created: 13, steps: { invoice: 12 } },
  { jobIndex: 7, clientIndex: 1, created: 8, steps: { estimate: 8, start: 7, invoice: 6, pay: 0 } },
  { jobIndex: 2, clientIndex: 2, created: 5, steps: { estimate: 5 } },
  { jobIndex: 0, clientIndex: 0, created: 2, steps: { estimate: 2, start: 0 } },
  { jobIndex: 1, clientIndex: 1, created: 1, steps: { estimate: 1 } },
  { jobIndex: 5, clientIndex: 5, created: 0, steps: {} },
];

const PAST_JOBS: JobHistory[] = Array.from({ length: 36 }, (_, index) => {
  const created = 380 - index * 10;
  return {
    jobIndex: (index * 5) % 8,
    clientIndex: (index + Math.floor(index / 4)) % 5,
    created,
    steps: { estimate: created, start: created - 2, invoice: created - 3, pay: created - 8 - (index % 12) },
  };
});

/** Shares the job's current estimate or invoice, and answers "Sent". */
export function sendDocument(
  database: Database,
  jobId: string,
  kind: DocumentKind,
  language: Language,
  now: Date,
): string {
  const { documentId } = recordShare(database, prepareShare(database, { jobId, kind }, language, now), null, now);
  answerShareQuestion(database, documentId, true, now);
  return documentId;
}

function applyStep(database: Database, jobId: string, step: Step, language: Language, date: Date): void {
  switch (step) {
    case 'estimate':
      sendDocument(database, jobId, 'estimate', language, date);
      break;
    case 'start':
      startJob(database, jobId, date);
      break;
    case 'invoice':
      completeJob(database, jobId, language, date);
      sendDocument(database, jobId, 'invoice', language, date);
      break;
    case 'pay':
      markJobPaid(database, jobId, toCalendarDate(date), date);
      break;
    case 'cancel':
      cancelJob(database, jobId, date);
      break;
  }
}

function addClientsAndJobs(database: Database, business: SampleBusiness, now: Date): void {
  const clients = business.clients.map((client) => ({ ...client, id: saveClient(database, null, client, now) }));
  for (const { jobIndex, clientIndex, created, steps } of [...PAST_JOBS, ...RECENT_JOBS]) {
    const client = clients[clientIndex] ?? null;
    const job = {
      ...createEmptyJob(business.profile, client),
      ...business.jobs[jobIndex],
      siteAddress: client?.address ?? null,
    };
    const jobId = saveJob(database, null, job, addDays(now, -created));
    for (const [step, dayCount] of Object.entries(steps)) {
      applyStep(database, jobId, step as Step, business.language, addDays(now, -dayCount));
    }
  }
}

/** Saves only the business profile. */
export function loadSampleProfile(database: Database, now: Date, country: SampleCountry = 'US'): void {
  saveProfile(database, SAMPLE_BUSINESSES[country].profile, now);
}

/** Saves the profile, and adds clients, a year of paid jobs and jobs in every status. The entitlement is left as it was. */
export function loadSampleData(database: Database, now: Date, country: SampleCountry = 'US'): void {
  runTransaction(database, (transaction) => {
    const previousEntitlement = getEntitlement(transaction);
    // Saving clients needs Pro.
    const lastCheckedAt = toTimestamp(now);
    saveEntitlement(transaction, { productId: PRODUCT_IDS.yearly, active: true, expiresAt: null, lastCheckedAt });
    loadSampleProfile(transaction, now, country);
    addClientsAndJobs(transaction, SAMPLE_BUSINESSES[country], now);
    if (previousEntitlement) saveEntitlement(transaction, previousEntitlement);
    else transaction.delete(entitlement).run();
  });
}
