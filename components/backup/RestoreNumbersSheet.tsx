import type { ReactNode } from 'react';

import { NumberingFields } from '@/components/settings/NumberingFields';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { toNumberingFormValues } from '@/domain/forms/numbering';
import { useNumberingForm } from '@/hooks/useNumberingForm';
import type { Restore, RestoreCandidate } from '@/hooks/useRestore';

import { ProgressBar } from './ProgressBar';

/** The last step. The numbers are confirmed first, so that they are committed together with the restored data. */
export function RestoreNumbersSheet({
  candidate,
  restore,
}: {
  candidate: RestoreCandidate;
  restore: Restore;
}): ReactNode {
  const { t, formatter } = useLocalization();
  const form = useNumberingForm(toNumberingFormValues(candidate.summary.numbering));
  const { progress, isRunning } = restore;
  return (
    <Sheet
      title={t('backup.restore.numbersTitle')}
      canSwipeToClose={!isRunning}
      onClose={restore.cancelRestore}
      footer={
        <>
          {progress !== null && <ProgressBar label={t('backup.restore.progress')} progress={progress} />}
          <ButtonPair
            primary={{
              label: t('backup.restore.confirm'),
              isBusy: isRunning,
              onPress: form.handleSubmit((numbering) => void restore.confirmRestore(candidate, numbering)),
            }}
            secondary={progress === null ? { label: t('common.cancel'), onPress: restore.cancelRestore } : null}
          />
        </>
      }
    >
      <Text color="textMuted">
        {t('backup.restore.numbersBody', { date: formatter.formatDate(candidate.backupDate) })}
      </Text>
      <NumberingFields form={form} />
    </Sheet>
  );
}
