import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { useCreateBackup } from '@/hooks/useCreateBackup';

import { ProgressSheet } from './ProgressSheet';

/** Makes a backup, opens the share sheet on it, and asks whether it was saved. */
export function BackupButton({ variant }: Pick<ButtonProps, 'variant'>): ReactNode {
  const { t } = useLocalization();
  const { isRunning, progress, isAsking, createBackup, answerQuestion } = useCreateBackup();
  return (
    <>
      <Button
        label={t('backup.create.action')}
        icon="share-outline"
        variant={variant}
        isBusy={isRunning}
        onPress={() => void createBackup()}
      />
      <ProgressSheet title={t('backup.create.progress')} progress={progress} />
      {isAsking && (
        <ConfirmSheet
          title={t('backup.create.questionTitle')}
          body={t('backup.create.questionBody')}
          confirmLabel={t('backup.create.saved')}
          cancelLabel={t('backup.create.notSaved')}
          onConfirm={() => void answerQuestion(true)}
          onCancel={() => void answerQuestion(false)}
        />
      )}
    </>
  );
}
