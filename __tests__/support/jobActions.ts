import { completeJob, markJobPaid, reopenJob, updateInvoiceDates } from '@/db/invoices';
import { cancelJob, deleteJob, duplicateJob, saveJob, startJob } from '@/db/jobs';
import { saveNumbering } from '@/db/numbering';
import { updateProfile } from '@/db/profile';
import { answerShareQuestion, getPendingShareQuestion, prepareShare, recordShare } from '@/db/sharing';
import { runTransaction } from '@/db/database';

import { addJob, buildJob, buildLine, NOW } from './factories';

function buildLines(variant) {
  return Array.from({ length: variant % 4 }, (_, index) =>
    buildLine({ quantity: `${index + 1}.125`, unitPrice: `${variant}.33`, taxRate: index ? '8.875' : '20' }),
  );
}

// A share is two actions with a PDF between them; the transaction makes it one step of the sequence.
function shareDocument(database, target) {
  runTransaction(database, () => recordShare(database, prepareShare(database, target, 'en', NOW), null, NOW));
}

/** Each takes `(database, jobId, variant)`, and throws `RuleError` when the rules refuse it. */
export const JOB_ACTIONS = {
  create: (database, _jobId, variant) => addJob(database, { lineItems: buildLines(variant) }),
  edit: (database, jobId, variant) => saveJob(database, jobId, buildJob({ lineItems: buildLines(variant) }), NOW),
  duplicate: (database, jobId) => duplicateJob(database, jobId, NOW),
  start: (database, jobId) => startJob(database, jobId, NOW),
  cancel: (database, jobId) => cancelJob(database, jobId, NOW),
  delete: (database, jobId) => deleteJob(database, jobId, NOW),
  complete: (database, jobId) => completeJob(database, jobId, 'en', NOW),
  pay: (database, jobId) => markJobPaid(database, jobId, '2027-03-05', NOW),
  reopen: (database, jobId) => reopenJob(database, jobId, NOW),
  shareEstimate: (database, jobId) => shareDocument(database, { jobId, kind: 'estimate' }),
  shareInvoice: (database, jobId) => shareDocument(database, { jobId, kind: 'invoice' }),
  answer: (database, _jobId, variant) =>
    answerShareQuestion(database, getPendingShareQuestion(database)?.documentId ?? '', variant % 3 > 0, NOW),
  editDates: (database, jobId, variant) =>
    updateInvoiceDates(
      database,
      jobId,
      { issueDate: '2027-03-01', supplyDate: '2027-02-27', paymentTermsDays: variant },
      NOW,
    ),
  editProfile: (database, _jobId, variant) => updateProfile(database, { name: `Business ${variant}` }, NOW),
  lowerCounters: (database) =>
    saveNumbering(database, {
      estimate: { prefix: 'EST-', nextNumber: 1 },
      invoice: { prefix: 'INV-', nextNumber: 1 },
    }),
};
