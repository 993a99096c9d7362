import { useState } from 'react';

import { useLocalization } from '@/context/LocalizationContext';
import { recordBackup } from '@/db/backupState';
import { BackupError, MAX_BACKUP_MEBIBYTES } from '@/domain/backup/backupError';
import { writeBackupFile } from '@/services/backup';

import { useAccountAction } from './useAccountAction';
import { type LongActionState, useLongAction } from './useLongAction';
import { useShareFile } from './useShareFile';
import { useToast } from './useToast';

interface BackupCreation extends LongActionState {
  /** True after the share sheet has closed, until the user says whether the file was saved. */
  isAsking: boolean;
  createBackup(): Promise<void>;
  answerQuestion(isSaved: boolean): Promise<void>;
}

export function useCreateBackup(): BackupCreation {
  const { t } = useLocalization();
  const { showError, showMessage } = useToast();
  const runAction = useAccountAction();
  const { runLongAction, ...state } = useLongAction();
  const shareFile = useShareFile();
  const [sharedBackupCreatedAt, setSharedBackupCreatedAt] = useState<Date | null>(null);

  function showBackupError(error: unknown): void {
    const isTooLarge = error instanceof BackupError && error.code === 'tooLarge';
    showError(
      error,
      isTooLarge ? t('backup.create.tooLarge', { limit: MAX_BACKUP_MEBIBYTES }) : t('backup.create.failed'),
    );
  }

  return {
    ...state,
    isAsking: sharedBackupCreatedAt !== null,
    async createBackup() {
      const file = await runLongAction(
        async (account, now, onProgress) => ({
          createdAt: now,
          request: await writeBackupFile(account, t, now, onProgress),
        }),
        showBackupError,
      );
      if (file && (await shareFile(file.request))) setSharedBackupCreatedAt(file.createdAt);
    },
    async answerQuestion(isSaved) {
      if (isSaved && sharedBackupCreatedAt) {
        if (!(await runAction(({ database }) => recordBackup(database, sharedBackupCreatedAt))).ok) return;
        showMessage(t('backup.create.recorded'));
      }
      setSharedBackupCreatedAt(null);
    },
  };
}
