import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { FormField } from '@/components/ui/FormField';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/context/LocalizationContext';
import { LIMITS } from '@/domain/forms/fields';
import { invoiceDatesSchema, toInvoiceDatesFormValues, type InvoiceDates } from '@/domain/forms/invoice';

import { formatTerms } from './formatTerms';

const COMMON_TERMS = [0, 7, 14, 30, 60, 90];

interface TermsSheetProps {
  dates: InvoiceDates;
  onSave(dates: InvoiceDates): void;
  onClose(): void;
}

/** A common term is saved in one tap. Any other is typed. */
export function TermsSheet({ dates, onSave, onClose }: TermsSheetProps): ReactNode {
  const { t } = useLocalization();
  const form = useForm({ resolver: zodResolver(invoiceDatesSchema), defaultValues: toInvoiceDatesFormValues(dates) });
  const submitForm = (): void => void form.handleSubmit((values) => onSave(values))();
  return (
    <Sheet
      title={t('preview.terms.title')}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <View role="radiogroup" aria-label={t('preview.terms.title')} className="flex-row flex-wrap gap-x-2">
        {COMMON_TERMS.map((paymentTermsDays) => (
          <Chip
            key={paymentTermsDays}
            label={formatTerms(t, paymentTermsDays)}
            isSelected={paymentTermsDays === dates.paymentTermsDays}
            onPress={() => onSave({ ...dates, paymentTermsDays })}
          />
        ))}
      </View>
      <FormField
        control={form.control}
        name="paymentTermsDays"
        label={t('preview.terms.days')}
        hint={t('preview.terms.hint', { max: LIMITS.paymentTermsDays })}
        keyboardType="number-pad"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
