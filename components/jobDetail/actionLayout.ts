import type { IconName } from '@/components/ui/Icon';
import type { JobDetail } from '@/db/jobDetail';
import type { JobAction } from '@/domain/jobStatus';
import type { MessageKey } from '@/locales/catalog';

/** The job's own actions, and the two that open a document. The rest of `JobAction` belongs to the previews. */
export type DetailAction = Exclude<JobAction, 'editInvoice' | 'changeStyle'> | 'previewEstimate' | 'viewInvoice';

export const ACTION_APPEARANCES: Record<DetailAction, { labelKey: MessageKey; icon: IconName; isDestructive?: true }> =
  {
    previewEstimate: { labelKey: 'job.actions.previewEstimate', icon: 'document-text-outline' },
    viewInvoice: { labelKey: 'job.actions.viewInvoice', icon: 'receipt-outline' },
    edit: { labelKey: 'common.edit', icon: 'create-outline' },
    start: { labelKey: 'job.actions.start', icon: 'play-circle-outline' },
    complete: { labelKey: 'job.actions.complete', icon: 'checkmark-circle-outline' },
    markPaid: { labelKey: 'job.actions.markPaid', icon: 'cash-outline' },
    duplicate: { labelKey: 'job.actions.duplicate', icon: 'copy-outline' },
    reopen: { labelKey: 'job.actions.reopen', icon: 'arrow-undo-outline' },
    cancel: { labelKey: 'job.actions.cancel', icon: 'close-circle-outline', isDestructive: true },
    delete: { labelKey: 'job.actions.delete', icon: 'trash-outline', isDestructive: true },
  };

const OVERFLOW_ORDER = ['start', 'complete', 'duplicate', 'reopen', 'cancel', 'delete'] as const;

interface ActionLayout {
  /** The job's next step. */
  primary: DetailAction;
  secondary: DetailAction | null;
  overflow: DetailAction[];
}

function getBarActions({ job }: JobDetail): Omit<ActionLayout, 'overflow'> {
  switch (job.status) {
    case 'draft':
      return { primary: 'previewEstimate', secondary: 'edit' };
    case 'estimate_sent':
    case 'in_progress':
      return { primary: 'complete', secondary: 'edit' };
    case 'completed':
      return job.invoiceSharedAt
        ? { primary: 'markPaid', secondary: null }
        : { primary: 'viewInvoice', secondary: 'markPaid' };
    case 'paid':
    case 'cancelled':
      return { primary: 'duplicate', secondary: null };
  }
}

/** Divides the actions that the status allows between the bottom bar and the overflow sheet. */
export function getActionLayout(detail: JobDetail): ActionLayout {
  const barActions = getBarActions(detail);
  const overflow = OVERFLOW_ORDER.filter(
    (action) => detail.allowedActions.includes(action) && action !== barActions.primary,
  );
  return { ...barActions, overflow };
}
