import type { ReactNode } from 'react';

import { RestoreCard } from '@/components/backup/RestoreCard';
import { NumberingFields } from '@/components/settings/NumberingFields';
import { Button } from '@/components/ui/Button';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { DEFAULT_NUMBERING } from '@/domain/numbering';
import { useSaveNumbering } from '@/hooks/useNumbering';
import { useNumberingForm } from '@/hooks/useNumberingForm';

import { SetupHeading } from './SetupHeading';

// The numbers start empty, because accepting a default of 1 would repeat those of the earlier phone.
const EMPTY_NUMBERING = {
  estimate: { prefix: DEFAULT_NUMBERING.estimate.prefix, nextNumber: '' },
  invoice: { prefix: DEFAULT_NUMBERING.invoice.prefix, nextNumber: '' },
};

/** The first step when an existing account signs in on a new installation. */
export function ReturningUserStep({ onDone }: { onDone(): void }): ReactNode {
  const { t } = useLocalization();
  const saveNumbering = useSaveNumbering();
  const form = useNumberingForm(EMPTY_NUMBERING);
  const submitNumbering = form.handleSubmit(async (numbering) => {
    if ((await saveNumbering(numbering)).ok) onDone();
  });

  return (
    <ScrollBody footer={<Button label={t('profile.returning.continue')} onPress={submitNumbering} />}>
      <SetupHeading title={t('profile.returning.title')} body={t('profile.returning.body')} />
      <RestoreCard />
      <Text role="heading" weight="semibold" className="-mb-2 mt-2">
        {t('profile.returning.numberingTitle')}
      </Text>
      <Text size="detail" color="textMuted">
        {t('profile.returning.numberingBody')}
      </Text>
      <NumberingFields form={form} />
    </ScrollBody>
  );
}
