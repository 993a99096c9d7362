import type { ReactNode } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { CURRENCY_CODES } from '@/domain/countries';
import type { CurrencyCode } from '@/domain/primitives';
import { getCurrencyName } from '@/locales/displayNames';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'JPY'];

interface CurrencyPickerSheetProps {
  value: CurrencyCode;
  onSelect(currency: CurrencyCode): void;
  onClose(): void;
}

/** Lists the current currency, then the most traded ones, then the rest by code. */
export function CurrencyPickerSheet(props: CurrencyPickerSheetProps): ReactNode {
  const { t, language } = useLocalization();
  const options = [...new Set([props.value, ...COMMON_CURRENCIES, ...CURRENCY_CODES])].map((currency) => ({
    value: currency,
    title: `${currency} · ${getCurrencyName(currency, language)}`,
  }));
  return <PickerSheet title={t('profile.fields.currency')} options={options} isSearchable {...props} />;
}
