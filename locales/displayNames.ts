import type { Language } from '@/domain/languages';
import type { CountryCode, CurrencyCode } from '@/domain/primitives';

import generatedNames from './displayNames.generated.json';

// Source: Unicode CLDR, written by `npm run names`.
const DISPLAY_NAMES: Record<Language, Record<'countries' | 'currencies', Record<string, string>>> = generatedNames;

export function getCountryName(country: CountryCode, language: Language): string {
  return DISPLAY_NAMES[language].countries[country] ?? country;
}

export function getCurrencyName(currency: CurrencyCode, language: Language): string {
  return DISPLAY_NAMES[language].currencies[currency] ?? currency;
}
