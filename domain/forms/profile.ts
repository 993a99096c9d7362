import { z } from 'zod';

import { getCountryDefaults } from '../countries';
import { isCurrencyCode } from '../currency';
import { type DecimalSeparator, formatDecimalInput } from '../decimalInput';
import type { DocumentIssuer } from '../document';
import { FORMAT_IDS, type FormatId } from '../formats';
import { type Language, LANGUAGES } from '../languages';
import type { CountryCode, CurrencyCode, DecimalString } from '../primitives';
import { normalizeTaxNumber } from '../taxNumber';
import {
  createIntegerField,
  createOptionalTextField,
  createRequiredTextField,
  createPercentField,
  createTextField,
  currencyField,
  LIMITS,
  optionalEmailField,
} from './fields';

export interface BusinessProfile extends DocumentIssuer {
  currency: CurrencyCode;
  defaultTaxRate: DecimalString;
  defaultTaxNote: string | null;
  /** Null means the app's language. */
  language: Language | null;
  defaultFormat: FormatId;
  paymentTermsDays: number;
  estimateValidityDays: number;
}

/** Every field is text except the two choices. `addressLines` is one multiline field. */
export type ProfileFormValues = Record<Exclude<keyof BusinessProfile, 'language' | 'defaultFormat'>, string> &
  Pick<BusinessProfile, 'language' | 'defaultFormat'>;

function splitLines(text: string): string[] {
  return text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}

export function createProfileSchema(separator: DecimalSeparator): z.ZodType<BusinessProfile, ProfileFormValues> {
  return z.object({
    name: createRequiredTextField(LIMITS.name),
    addressLines: createTextField(LIMITS.address).transform(splitLines),
    country: z.string().regex(/^[A-Z]{2}$/, 'invalidCountry'),
    phone: createOptionalTextField(LIMITS.phone),
    email: optionalEmailField,
    taxNumber: createOptionalTextField(LIMITS.taxNumber).transform((text) => text && normalizeTaxNumber(text)),
    taxLabel: createOptionalTextField(LIMITS.taxLabel),
    currency: currencyField,
    defaultTaxRate: createPercentField(separator),
    defaultTaxNote: createOptionalTextField(LIMITS.longText),
    language: z.enum(LANGUAGES, 'required').nullable(),
    defaultFormat: z.enum(FORMAT_IDS, 'required'),
    paymentInstructions: createOptionalTextField(LIMITS.longText),
    legalFooter: createOptionalTextField(LIMITS.longText),
    paymentTermsDays: createIntegerField(0, LIMITS.paymentTermsDays),
    estimateValidityDays: createIntegerField(1, LIMITS.estimateValidityDays),
  });
}

/** Returns the first-run profile for the phone's region. Its `name` is empty. */
export function createDefaultProfile(region: {
  country: CountryCode | null;
  currency: CurrencyCode | null;
}): BusinessProfile {
  // A region such as Latin America has a numeric code, which names no country.
  const country = region.country && /^[A-Z]{2}$/.test(region.country) ? region.country : 'US';
  const defaults = getCountryDefaults(country);
  return {
    name: '',
    addressLines: [],
    country,
    phone: null,
    email: null,
    taxNumber: null,
    taxLabel: defaults.taxLabel,
    currency: region.currency && isCurrencyCode(region.currency) ? region.currency : defaults.currency,
    defaultTaxRate: '0',
    defaultTaxNote: null,
    language: null,
    defaultFormat: defaults.formatId,
    paymentInstructions: null,
    legalFooter: null,
    paymentTermsDays: 30,
    estimateValidityDays: 30,
  };
}

export function toProfileFormValues(profile: BusinessProfile, separator: DecimalSeparator): ProfileFormValues {
  return {
    name: profile.name,
    addressLines: profile.addressLines.join('\n'),
    country: profile.country,
    phone: profile.phone ?? '',
    email: profile.email ?? '',
    taxNumber: profile.taxNumber ?? '',
    taxLabel: profile.taxLabel ?? '',
    currency: profile.currency,
    defaultTaxRate: formatDecimalInput(profile.defaultTaxRate, separator),
    defaultTaxNote: profile.defaultTaxNote ?? '',
    language: profile.language,
    defaultFormat: profile.defaultFormat,
    paymentInstructions: profile.paymentInstructions ?? '',
    legalFooter: profile.legalFooter ?? '',
    paymentTermsDays: String(profile.paymentTermsDays),
    estimateValidityDays: String(profile.estimateValidityDays),
  };
}

/** Moves the form to `country`. A value that is still the previous country's default takes the new default. */
export function changeProfileCountry(values: ProfileFormValues, country: CountryCode): ProfileFormValues {
  const previous = getCountryDefaults(values.country);
  const next = getCountryDefaults(country);
  return {
    ...values,
    country,
    currency: values.currency === previous.currency ? next.currency : values.currency,
    taxLabel: values.taxLabel === (previous.taxLabel ?? '') ? (next.taxLabel ?? '') : values.taxLabel,
    defaultFormat: values.defaultFormat === previous.formatId ? next.formatId : values.defaultFormat,
  };
}
