import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { SelectField } from '@/components/ui/SelectField';
import { useLocalization } from '@/context/LocalizationContext';
import { needsStatutoryInvoiceNotice } from '@/domain/countries';
import { changeProfileCountry } from '@/domain/forms/profile';
import type { ProfileForm } from '@/hooks/useProfileForm';
import { getCountryName, getCurrencyName } from '@/locales/displayNames';

import { CountryPickerSheet } from './CountryPickerSheet';
import { CurrencyPickerSheet } from './CurrencyPickerSheet';

export function RegionFields({ form, isFirstRun }: { form: ProfileForm; isFirstRun: boolean }): ReactNode {
  const { t, language } = useLocalization();
  const [country, currency] = useWatch({ control: form.control, name: ['country', 'currency'] });
  const [openPicker, setOpenPicker] = useState<'country' | 'currency' | null>(null);
  const closePicker = (): void => setOpenPicker(null);
  const isCurrencyChanged = !isFirstRun && currency !== form.formState.defaultValues?.currency;

  return (
    <>
      <SelectField
        label={t('profile.fields.country')}
        value={getCountryName(country, language)}
        hint={needsStatutoryInvoiceNotice(country) ? t('profile.statutoryNotice') : undefined}
        onPress={() => setOpenPicker('country')}
      />
      <SelectField
        label={t('profile.fields.currency')}
        value={`${currency} · ${getCurrencyName(currency, language)}`}
        hint={isCurrencyChanged ? t('profile.hints.currency') : undefined}
        onPress={() => setOpenPicker('currency')}
      />
      {openPicker === 'country' && (
        <CountryPickerSheet
          value={country}
          onSelect={(newCountry) =>
            form.reset(changeProfileCountry(form.getValues(), newCountry), {
              keepDefaultValues: true,
              keepFieldsRef: true,
            })
          }
          onClose={closePicker}
        />
      )}
      {openPicker === 'currency' && (
        <CurrencyPickerSheet
          value={currency}
          onSelect={(newCurrency) => form.setValue('currency', newCurrency, { shouldDirty: true })}
          onClose={closePicker}
        />
      )}
    </>
  );
}
