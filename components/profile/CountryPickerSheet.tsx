import type { ReactNode } from 'react';

import { PickerSheet } from '@/components/ui/PickerSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { COUNTRY_CODES } from '@/domain/countries';
import type { CountryCode } from '@/domain/primitives';
import { getCountryName } from '@/locales/displayNames';

interface CountryPickerSheetProps {
  value: CountryCode;
  onSelect(country: CountryCode): void;
  onClose(): void;
}

/** Lists the current country, then the rest by name. */
export function CountryPickerSheet(props: CountryPickerSheetProps): ReactNode {
  const { t, language } = useLocalization();
  const collator = new Intl.Collator(language);
  const sortedCountries = [...COUNTRY_CODES].sort((first, second) =>
    collator.compare(getCountryName(first, language), getCountryName(second, language)),
  );
  const options = [...new Set([props.value, ...sortedCountries])].map((country) => ({
    value: country,
    title: getCountryName(country, language),
  }));
  return <PickerSheet title={t('profile.fields.country')} options={options} isSearchable {...props} />;
}
