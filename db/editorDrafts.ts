import { desc, eq, inArray, isNull, or } from 'drizzle-orm';

import { toTimestamp } from '@/domain/calendarDate';
import type { EditorDraft } from '@/domain/editorDraft';
import { ACTIVE_STATUSES } from '@/domain/jobStatus';
import { RuleError } from '@/domain/ruleError';

import type { Database } from './database';
import { editorDrafts, jobs } from './schema';

const NEW_JOB_DRAFT_ID = 'new';

/** Returns the drafts that can still be saved, latest first. */
export function listEditorDrafts(database: Database): EditorDraft[] {
  const { jobId, values, openLineItem, updatedAt } = editorDrafts;
  return database
    .select({ jobId, values, openLineItem, updatedAt })
    .from(editorDrafts)
    .leftJoin(jobs, eq(jobs.id, jobId))
    .where(or(isNull(jobId), inArray(jobs.status, ACTIVE_STATUSES)))
    .orderBy(desc(updatedAt))
    .all();
}

/** A null `jobId` names the job that has never been saved. */
export function getEditorDraft(database: Database, jobId: string | null): EditorDraft | null {
  return listEditorDrafts(database).find((draft) => draft.jobId === jobId) ?? null;
}

/** A document made now would lack the draft's edits, and saving the draft would undo a change to the job's fields. */
export function assertNoEditorDraft(database: Database, jobId: string): void {
  if (getEditorDraft(database, jobId)) throw new RuleError('unsavedChanges');
}

/** Stores the values unvalidated. `saveJob` deletes the draft. */
export function saveEditorDraft(database: Database, draft: Omit<EditorDraft, 'updatedAt'>, now: Date): void {
  const row = { ...draft, updatedAt: toTimestamp(now) };
  database
    .insert(editorDrafts)
    .values({ ...row, id: draft.jobId ?? NEW_JOB_DRAFT_ID })
    .onConflictDoUpdate({ target: editorDrafts.id, set: row })
    .run();
}

export function deleteEditorDraft(database: Database, jobId: string | null): void {
  database
    .delete(editorDrafts)
    .where(eq(editorDrafts.id, jobId ?? NEW_JOB_DRAFT_ID))
    .run();
}
