import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useRef } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/context/AccountContext';
import { useLocalization } from '@/context/LocalizationContext';
import { deleteEditorDraft, saveEditorDraft } from '@/db/editorDrafts';

import { DRAFTS_QUERY_KEY } from './useEditorDrafts';
import type { JobForm } from './useJobForm';
import type { LineItemEditor } from './useLineItemEditor';
import { useToast } from './useToast';

const WRITE_INTERVAL_MS = 250;

interface DraftAutosave {
  /** Writes the draft without waiting for the interval. */
  flushDraft(): void;
  /** Deletes the draft and stops writing, for when the input is saved or discarded. */
  closeDraft(): void;
}

/** Keeps the editor's input in the database while `hasUnsavedChanges`, so that it survives the process being killed. */
export function useDraftAutosave(
  jobId: string | null,
  jobForm: JobForm,
  { form: lineForm, openLine }: LineItemEditor,
  hasUnsavedChanges: boolean,
): DraftAutosave {
  const { database, adapters } = useAccount();
  const queryClient = useQueryClient();
  const { t } = useLocalization();
  const { showFailure } = useToast();
  const isStopped = useRef(false);
  const hasReportedFailure = useRef(false);

  const deleteDraft = useCallback(() => {
    try {
      deleteEditorDraft(database, jobId);
    } catch {
      // The draft is then offered once more, which loses nothing.
    }
    void queryClient.invalidateQueries({ queryKey: DRAFTS_QUERY_KEY });
  }, [database, jobId, queryClient]);

  const writeDraft = useCallback(() => {
    if (isStopped.current) return;
    const openLineItem = openLine && { index: openLine.index, values: lineForm.getValues() };
    try {
      saveEditorDraft(database, { jobId, values: jobForm.getValues(), openLineItem }, adapters.clock.getNow());
    } catch {
      if (!hasReportedFailure.current) showFailure(t('editor.recovery.unavailable'));
      hasReportedFailure.current = true;
    }
  }, [adapters, database, jobForm, jobId, lineForm, openLine, showFailure, t]);

  useEffect(() => {
    if (!hasUnsavedChanges) return deleteDraft();
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleWrite(): void {
      timer ??= setTimeout(() => {
        timer = undefined;
        writeDraft();
      }, WRITE_INTERVAL_MS);
    }
    writeDraft();
    const unsubscribeJob = jobForm.subscribe({ formState: { values: true }, callback: scheduleWrite });
    const unsubscribeLine = lineForm.subscribe({ formState: { values: true }, callback: scheduleWrite });
    // Timers stop in the background, where the system may kill the process.
    const appStateSubscription = AppState.addEventListener('change', writeDraft);
    return () => {
      clearTimeout(timer);
      unsubscribeJob();
      unsubscribeLine();
      appStateSubscription.remove();
    };
  }, [deleteDraft, hasUnsavedChanges, jobForm, lineForm, writeDraft]);

  return {
    flushDraft() {
      if (hasUnsavedChanges) writeDraft();
    },
    closeDraft() {
      isStopped.current = true;
      deleteDraft();
    },
  };
}
