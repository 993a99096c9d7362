import { listEditorDrafts } from '@/db/editorDrafts';
import type { EditorDraft } from '@/domain/editorDraft';

import { useDatabaseQuery } from './useDatabaseQuery';

export const DRAFTS_QUERY_KEY = ['editorDrafts'];

/** The input that an editor left unsaved, latest first. */
export function useEditorDrafts(): EditorDraft[] {
  return useDatabaseQuery(DRAFTS_QUERY_KEY, listEditorDrafts);
}
