import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { MAX_BACKUP_MEBIBYTES } from '@/domain/backup/backupError';
import type { Restore } from '@/hooks/useRestore';

import { ProgressSheet } from './ProgressSheet';
import { RestoreNumbersSheet } from './RestoreNumbersSheet';
import { RestoreReviewSheet } from './RestoreReviewSheet';

/** The sheet of the restore's current step. */
export function RestoreSheets({ restore }: { restore: Restore }): ReactNode {
  const { t } = useLocalization();
  const { step } = restore;
  switch (step.name) {
    case 'idle':
      return <ProgressSheet title={t('backup.restore.checking')} progress={restore.progress} />;
    case 'refused':
      return (
        <ConfirmSheet
          title={t('backup.refusals.title')}
          body={t(`backup.refusals.${step.error.code}`, { limit: MAX_BACKUP_MEBIBYTES, location: step.error.location })}
          confirmLabel={t('backup.refusals.chooseAnother')}
          onConfirm={() => void restore.pickFile()}
          onCancel={restore.cancelRestore}
        >
          <Banner tone="success" icon="shield-checkmark" text={t('backup.refusals.unchanged')} />
        </ConfirmSheet>
      );
    case 'review':
      return (
        <RestoreReviewSheet
          candidate={step.candidate}
          onContinue={() => restore.acceptReview(step.candidate)}
          onCancel={restore.cancelRestore}
        />
      );
    case 'numbers':
      return <RestoreNumbersSheet candidate={step.candidate} restore={restore} />;
  }
}
