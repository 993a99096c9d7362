import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { toNumberingFormValues } from '@/domain/forms/numbering';
import { formatDocumentNumber, type Numbering } from '@/domain/numbering';
import { goBack } from '@/hooks/navigation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNumbering, useSaveNumbering } from '@/hooks/useNumbering';
import { useNumberingForm } from '@/hooks/useNumberingForm';
import { useToast } from '@/hooks/useToast';

import { NumberingFields } from './NumberingFields';

export function NumberingScreen(): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { showMessage } = useToast();
  const saveNumbering = useSaveNumbering();
  const form = useNumberingForm(toNumberingFormValues(useNumbering()));
  const { isDirty, isSubmitting } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);

  async function saveAndLeave(numbering: Numbering): Promise<void> {
    const result = await saveNumbering(numbering);
    if (!result.ok) return;
    const { estimate, invoice } = result.value;
    system.playHaptic();
    showMessage(
      t('settings.numbering.saved', {
        estimate: formatDocumentNumber(estimate),
        invoice: formatDocumentNumber(invoice),
      }),
    );
    leaveGuard.allowLeave();
    goBack();
  }

  return (
    <Screen>
      <Header title={t('settings.numbering.title')} />
      <ScrollBody
        footer={<Button label={t('common.save')} isBusy={isSubmitting} onPress={form.handleSubmit(saveAndLeave)} />}
      >
        <NumberingFields form={form} />
        <Banner tone="neutral" text={t('settings.numbering.notice')} />
      </ScrollBody>
      {leaveGuard.isAsking && (
        <DiscardSheet onDiscard={leaveGuard.confirmLeave} onKeepEditing={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
