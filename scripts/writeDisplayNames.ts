// Writes the names of countries and currencies in every language, from the Unicode CLDR data in Node's ICU.
// The app ships them as data because Hermes has no API for them. Run it when a language, country or currency is added.
import { writeFileSync } from 'node:fs';

import { COUNTRY_CODES, CURRENCY_CODES } from '@/domain/countries';
import { LANGUAGES, type Language } from '@/domain/languages';

const { DisplayNames } = Intl;

function getNames(language: Language, type: 'region' | 'currency', codes: readonly string[]): Record<string, string> {
  const displayNames = new DisplayNames(language, { type });
  return Object.fromEntries(codes.map((code) => [code, displayNames.of(code) ?? code]));
}

const namesByLanguage = LANGUAGES.map((language) => [
  language,
  {
    countries: getNames(language, 'region', COUNTRY_CODES),
    currencies: getNames(language, 'currency', CURRENCY_CODES),
  },
]);

writeFileSync('locales/displayNames.generated.json', `${JSON.stringify(Object.fromEntries(namesByLanguage))}\n`);
