import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { saveJob } from '@/db/jobs';
import { toJobFormValues, type JobInput } from '@/domain/forms/job';
import { isRuleError } from '@/domain/ruleError';

import { openPaywall } from './navigation';
import { useAccountAction } from './useAccountAction';
import { useDraftAutosave } from './useDraftAutosave';
import type { EditorSource } from './useEditorSource';
import { useJobForm, type JobFormState } from './useJobForm';
import { useLeaveGuard, type LeaveGuard } from './useLeaveGuard';
import { useLineItemEditor, type LineItemEditor } from './useLineItemEditor';
import { useLineItemList, type LineItemList } from './useLineItemList';
import { useToast } from './useToast';

type Destination = 'detail' | 'estimate';

interface JobEditorState {
  formState: JobFormState;
  lineList: LineItemList;
  lineEditor: LineItemEditor;
  leaveGuard: LeaveGuard;
  /** True while the form holds input from an earlier run of the app. */
  isRecovered: boolean;
  discardRecoveredInput(): void;
  discardAndLeave(): void;
  saveAndOpen(destination: Destination): Promise<void>;
}

/** Takes the editor off the stack, so that going back never lands on a stale form. */
function leaveEditor(jobId: string, isNewJob: boolean, destination: Destination): void {
  const detailPath = `/jobs/${jobId}`;
  const estimatePath = `${detailPath}/estimate`;
  if (!isNewJob) return router.dismissTo(destination === 'detail' ? detailPath : estimatePath);
  router.replace(detailPath);
  if (destination === 'estimate') router.push(estimatePath);
}

export function useJobEditor({ jobId, job, draft }: EditorSource): JobEditorState {
  const { decimalSeparator } = useLocalization();
  const { showError } = useToast();
  const runAction = useAccountAction();
  const savedValues = toJobFormValues(job, decimalSeparator);
  const formState = useJobForm(draft?.values ?? savedValues);
  const { form } = formState;
  const lineList = useLineItemList(form);
  const lineEditor = useLineItemEditor(form, lineList, draft?.openLineItem ?? null);
  const [isRecovered, setIsRecovered] = useState(draft !== null);
  const hasUnsavedChanges = form.formState.isDirty || isRecovered || lineEditor.openLine !== null;
  const leaveGuard = useLeaveGuard(hasUnsavedChanges);
  const { flushDraft, closeDraft } = useDraftAutosave(jobId, form, lineEditor, hasUnsavedChanges);
  // Stays set after a successful save, because the screen takes presses until it has left.
  const isSaveStarted = useRef(false);

  function showRefusal(error: unknown): void {
    if (isRuleError(error, 'jobLimitReached')) openPaywall('jobLimit');
    else showError(error);
  }

  async function writeJob(input: JobInput, destination: Destination): Promise<void> {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    // On a full disk, a later draft write would replace the save's error toast with its own.
    flushDraft();
    const result = await runAction(
      ({ database, adapters }, now) => {
        const savedJobId = saveJob(database, jobId, input, now);
        closeDraft();
        adapters.system.playHaptic();
        return savedJobId;
      },
      { onError: showRefusal },
    );
    isSaveStarted.current = result.ok;
    if (!result.ok) return;
    leaveGuard.allowLeave();
    leaveEditor(result.value, jobId === null, destination);
  }

  return {
    formState,
    lineList,
    lineEditor,
    leaveGuard,
    isRecovered,
    discardRecoveredInput() {
      lineList.withdrawUndo();
      form.reset(savedValues);
      setIsRecovered(false);
    },
    discardAndLeave() {
      closeDraft();
      leaveGuard.confirmLeave();
    },
    saveAndOpen(destination) {
      Keyboard.dismiss();
      return form.handleSubmit((input) => writeJob(input, destination), formState.revealFirstError)();
    },
  };
}
