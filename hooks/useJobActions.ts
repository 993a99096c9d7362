import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { completeJob, getNextInvoice, markJobPaid, reopenJob } from '@/db/invoices';
import { cancelJob, duplicateJob, setJobDeposit, startJob } from '@/db/jobs';
import type { InvoiceSnapshot } from '@/domain/document';
import type { CalendarDate, DecimalString } from '@/domain/primitives';
import { isRuleError } from '@/domain/ruleError';
import { deleteJobWithFiles } from '@/services/jobFiles';

import { openDocument, openJob, openPaywall } from './navigation';
import type { ActionResult } from './useAccountAction';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';

interface JobActions {
  start(): Promise<ActionResult<void>>;
  /** Reads the invoice that `complete` would issue. Calls `onItemRequired` when the job has no line item. */
  prepareInvoice(onItemRequired: () => void): Promise<ActionResult<InvoiceSnapshot>>;
  /** Issues the invoice and opens it. */
  complete(): Promise<void>;
  markPaid(date: CalendarDate): Promise<ActionResult<void>>;
  setDeposit(amount: DecimalString | null): Promise<ActionResult<void>>;
  reopen(): Promise<ActionResult<void>>;
  cancel(): Promise<ActionResult<void>>;
  /** Opens the copy, or the Paywall when the free limit is reached. */
  duplicate(): Promise<void>;
  delete(): Promise<void>;
}

/** What can be done to a job. One action runs at a time, and a failure is shown. */
export function useJobActions(jobId: string): JobActions {
  const { system } = useAdapters();
  const { t, language } = useLocalization();
  const { showError, showMessage } = useToast();
  const { runAction } = useExclusiveAction();

  return {
    start: () => runAction(({ database }, now) => startJob(database, jobId, now)),
    prepareInvoice: (onItemRequired) =>
      runAction(({ database }, now) => getNextInvoice(database, jobId, now), {
        onError: (error) => (isRuleError(error, 'lineItemRequired') ? onItemRequired() : showError(error)),
      }),
    async complete() {
      const result = await runAction(({ database }, now) => completeJob(database, jobId, language, now));
      if (!result.ok) return;
      system.playHaptic();
      openDocument({ jobId, kind: 'invoice', documentId: result.value.documentId });
    },
    async markPaid(date) {
      const result = await runAction(({ database }, now) => markJobPaid(database, jobId, date, now));
      if (result.ok) system.playHaptic();
      return result;
    },
    setDeposit: (amount) => runAction(({ database }, now) => setJobDeposit(database, jobId, amount, now)),
    reopen: () => runAction(({ database }, now) => reopenJob(database, jobId, now)),
    cancel: () => runAction(({ database }, now) => cancelJob(database, jobId, now)),
    async duplicate() {
      const result = await runAction(({ database }, now) => duplicateJob(database, jobId, now), {
        onError: (error) => (isRuleError(error, 'jobLimitReached') ? openPaywall('jobLimit') : showError(error)),
      });
      if (!result.ok) return;
      openJob(result.value);
      showMessage(t('job.duplicated'));
    },
    async delete() {
      const result = await runAction((account, now) => deleteJobWithFiles(account, jobId, now));
      if (result.ok) showMessage(t('job.deleted'));
    },
  };
}
