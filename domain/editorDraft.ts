import type { JobFormValues } from './forms/job';
import type { LineItemFormValues } from './forms/lineItem';
import type { Timestamp } from './primitives';

/** Unsaved editor input, kept unvalidated so that it survives the process being killed. */
export interface EditorDraft {
  /** Null for a job that has never been saved. */
  jobId: string | null;
  values: JobFormValues;
  /** The open line item sheet. Its `index` is null for a line that is being added. */
  openLineItem: { index: number | null; values: LineItemFormValues } | null;
  updatedAt: Timestamp;
}
