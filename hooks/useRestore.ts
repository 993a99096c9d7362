import { useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { RestoreSource } from '@/db/keptJobs';
import { type RestoreSummary, summarizeRestore } from '@/db/restore';
import { BackupError } from '@/domain/backup/backupError';
import type { Backup } from '@/domain/backup/schema';
import type { ProgressListener } from '@/domain/batches';
import { getTimestampDate } from '@/domain/calendarDate';
import type { Numbering } from '@/domain/numbering';
import type { CalendarDate } from '@/domain/primitives';
import type { Account } from '@/services/account';
import type { ReplacedCopy } from '@/services/replacedCopies';
import { readBackupFile, readReplacedCopy, restoreBackup } from '@/services/restore';

import { type LongActionState, useLongAction } from './useLongAction';
import { useToast } from './useToast';

/** A validated backup that waits for the user's confirmation. */
export interface RestoreCandidate {
  backup: Backup;
  backupDate: CalendarDate;
  summary: RestoreSummary;
  source: RestoreSource;
}

type RestoreStep =
  | { name: 'idle' }
  | { name: 'refused'; error: BackupError }
  | { name: 'review' | 'numbers'; candidate: RestoreCandidate };

export interface Restore extends LongActionState {
  step: RestoreStep;
  pickFile(): Promise<void>;
  openCopy(copy: ReplacedCopy): Promise<void>;
  acceptReview(candidate: RestoreCandidate): void;
  confirmRestore(candidate: RestoreCandidate, numbering: Numbering): Promise<void>;
  /** Does nothing while the restore is being written. */
  cancelRestore(): void;
}

const IDLE: RestoreStep = { name: 'idle' };

/** The steps of a restore, which `RestoreSheets` draws. It needs no profile, so it also works on first run. */
export function useRestore(): Restore {
  const { filePicker, system } = useAdapters();
  const { t } = useLocalization();
  const { showError, showMessage } = useToast();
  const { runLongAction, ...state } = useLongAction();
  const [step, setStep] = useState<RestoreStep>(IDLE);
  const showRestoreError = (error: unknown): void => showError(error, t('backup.restore.failed'));

  async function reviewBackup(
    readBackup: (account: Account, onProgress: ProgressListener) => Promise<Backup>,
    source: RestoreSource,
  ): Promise<void> {
    const candidate = await runLongAction(
      async (account, now, onProgress) => {
        const backup = await readBackup(account, onProgress);
        const backupDate = getTimestampDate(backup.createdAt, now);
        return { backup, backupDate, summary: summarizeRestore(account.database, backup, source), source };
      },
      (error) => (error instanceof BackupError ? setStep({ name: 'refused', error }) : showRestoreError(error)),
    );
    if (candidate) setStep({ name: 'review', candidate });
  }

  return {
    ...state,
    step,
    async pickFile() {
      setStep(IDLE);
      const file = await filePicker.pickFile().catch((error) => showError(error, t('backup.restore.pickerFailed')));
      if (file) await reviewBackup((_account, onProgress) => readBackupFile(file, onProgress), 'file');
    },
    openCopy: (copy) =>
      reviewBackup((account, onProgress) => readReplacedCopy(account, copy, onProgress), 'replacedCopy'),
    acceptReview: (candidate) => setStep({ name: 'numbers', candidate }),
    async confirmRestore({ backup, source }, numbering) {
      await runLongAction(async (account, now, onProgress) => {
        await restoreBackup(account, { backup, numbering, source }, now, onProgress);
        setStep(IDLE);
        system.playHaptic();
        showMessage(t('backup.restore.done'));
      }, showRestoreError);
    },
    cancelRestore() {
      if (!state.isRunning) setStep(IDLE);
    },
  };
}
