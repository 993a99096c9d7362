import { RuleError } from './ruleError';

/** In the order of the Jobs list's groups. */
export const JOB_STATUSES = ['in_progress', 'estimate_sent', 'draft', 'completed', 'paid', 'cancelled'] as const;

export type JobStatus = (typeof JOB_STATUSES)[number];

export const ACTIVE_STATUSES: readonly JobStatus[] = ['draft', 'estimate_sent', 'in_progress'];

export type JobAction =
  | 'edit'
  | 'start'
  | 'complete'
  | 'cancel'
  | 'markPaid'
  | 'reopen'
  | 'editInvoice'
  | 'changeStyle'
  | 'duplicate'
  | 'delete';

// `changeStyle` is the choice of format and language. Viewing and sharing documents is allowed in every status.
const ALLOWED_ACTIONS: Record<JobStatus, readonly JobAction[]> = {
  draft: ['edit', 'start', 'complete', 'cancel', 'changeStyle', 'duplicate', 'delete'],
  estimate_sent: ['edit', 'start', 'complete', 'cancel', 'changeStyle', 'duplicate', 'delete'],
  in_progress: ['edit', 'complete', 'cancel', 'changeStyle', 'duplicate', 'delete'],
  completed: ['markPaid', 'reopen', 'editInvoice', 'changeStyle', 'duplicate', 'delete'],
  paid: ['duplicate'],
  cancelled: ['duplicate'],
};

export function getAllowedActions(status: JobStatus): readonly JobAction[] {
  return ALLOWED_ACTIONS[status];
}

export function isActionAllowed(status: JobStatus, action: JobAction): boolean {
  return ALLOWED_ACTIONS[status].includes(action);
}

export function assertActionAllowed(status: JobStatus, action: JobAction): void {
  if (!isActionAllowed(status, action)) throw new RuleError('actionNotAllowed', { status, action });
}

export function isActiveStatus(status: JobStatus): boolean {
  return ACTIVE_STATUSES.includes(status);
}
