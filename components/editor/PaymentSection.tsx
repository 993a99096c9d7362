import { useState, type ReactNode } from 'react';

import { CurrencyPickerSheet } from '@/components/profile/CurrencyPickerSheet';
import { Banner } from '@/components/ui/Banner';
import { FormField } from '@/components/ui/FormField';
import { CollapsibleSection } from '@/components/ui/Section';
import { SelectField } from '@/components/ui/SelectField';
import { useLocalization } from '@/context/LocalizationContext';
import type { CurrencyCode } from '@/domain/primitives';
import type { JobFormState } from '@/hooks/useJobForm';
import { useProfile } from '@/hooks/useProfile';

interface PaymentSectionProps {
  formState: JobFormState;
  currency: CurrencyCode;
  hasPrices: boolean;
}

/** The collapsed section with the deposit, terms, tax note and currency. */
export function PaymentSection({ formState, currency, hasPrices }: PaymentSectionProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { paymentTermsDays } = useProfile();
  const { form, isPaymentExpanded, setIsPaymentExpanded } = formState;
  const [isPicking, setIsPicking] = useState(false);
  // The currency that the prices were typed in, once another has been chosen.
  const [pricedCurrency, setPricedCurrency] = useState<CurrencyCode | null>(null);

  function changeCurrency(newCurrency: CurrencyCode): void {
    if (hasPrices) setPricedCurrency(pricedCurrency ?? currency);
    form.setValue('currency', newCurrency, { shouldDirty: true });
  }

  return (
    <CollapsibleSection
      title={t('editor.payment.heading')}
      isExpanded={isPaymentExpanded}
      onToggle={() => setIsPaymentExpanded(!isPaymentExpanded)}
    >
      <SelectField label={t('editor.payment.currency')} value={currency} onPress={() => setIsPicking(true)} />
      {pricedCurrency !== null && pricedCurrency !== currency && (
        <Banner
          tone="warning"
          icon="warning"
          text={t('editor.payment.notConverted', { oldCurrency: pricedCurrency, newCurrency: currency })}
        />
      )}
      <FormField
        control={form.control}
        name="depositAmount"
        label={t('editor.payment.deposit')}
        keyboardType="decimal-pad"
        suffix={formatter.formatCurrencySymbol(currency)}
        onNext={() => form.setFocus('paymentTermsDays')}
      />
      <FormField
        control={form.control}
        name="paymentTermsDays"
        label={t('editor.payment.terms')}
        hint={t('editor.payment.termsHint', { count: paymentTermsDays })}
        keyboardType="number-pad"
        onNext={() => form.setFocus('taxNote')}
      />
      <FormField
        control={form.control}
        name="taxNote"
        label={t('editor.payment.taxNote')}
        hint={t('editor.payment.taxNoteHint')}
        multiline
      />
      {isPicking && (
        <CurrencyPickerSheet value={currency} onSelect={changeCurrency} onClose={() => setIsPicking(false)} />
      )}
    </CollapsibleSection>
  );
}
