import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobDetail } from '@/db/jobDetail';
import { createDepositSchema } from '@/domain/forms/deposit';
import { toJobFormValues } from '@/domain/forms/job';
import { useJobActions } from '@/hooks/useJobActions';

export function DepositSheet({ detail: { job, totals }, onClose }: { detail: JobDetail; onClose(): void }): ReactNode {
  const { t, formatter, decimalSeparator } = useLocalization();
  const { setDeposit } = useJobActions(job.id);
  const form = useForm({
    resolver: zodResolver(createDepositSchema(decimalSeparator, totals.total, job.currency)),
    defaultValues: { depositAmount: toJobFormValues(job, decimalSeparator).depositAmount },
  });
  const submitForm = form.handleSubmit(async ({ depositAmount }) => {
    if ((await setDeposit(depositAmount)).ok) onClose();
  });
  return (
    <Sheet
      title={t('job.deposit.title')}
      onOpened={() => form.setFocus('depositAmount')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={() => void submitForm()} />}
    >
      <FormField
        control={form.control}
        name="depositAmount"
        label={t('job.totals.deposit')}
        hint={t('job.deposit.hint')}
        suffix={formatter.formatCurrencySymbol(job.currency)}
        keyboardType="decimal-pad"
        returnKeyType="done"
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}
