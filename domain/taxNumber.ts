import type { CountryCode } from './primitives';

type QualifiedTaxNumberProblem = 'missing' | 'malformed';

const QUALIFIED_TAX_NUMBER = /^T\d{13}$/;
/** France and its overseas departments. */
const SIRENE_COUNTRIES = ['FR', 'GF', 'GP', 'MQ', 'RE', 'YT'];
const TYPED_FRENCH_LABEL = /^(SIRE[NT]|RCS|TVA|N°)/i;

/** Rewrites a Japanese registration number, such as `ｔ１-2345-6789-0123`, as `T` and 13 digits. Other text is unchanged. */
export function normalizeTaxNumber(taxNumber: string): string {
  const compactNumber = taxNumber
    .normalize('NFKC')
    .replace(/[\s\-‐–—−ー]/g, '')
    .toUpperCase();
  return QUALIFIED_TAX_NUMBER.test(compactNumber) ? compactNumber : taxNumber;
}

/** For `jp_qualified_invoice`: `missing` rules the format out, and `malformed` is only a warning. */
export function getQualifiedTaxNumberProblem(taxNumber: string | null): QualifiedTaxNumberProblem | null {
  if (!taxNumber?.trim()) return 'missing';
  return QUALIFIED_TAX_NUMBER.test(normalizeTaxNumber(taxNumber)) ? null : 'malformed';
}

/**
 * Returns the label to print before `taxNumber` for a business in `country`, which is empty when one was typed with it.
 * A French business or client may give a SIRET or SIREN, which `defaultLabel` would misname as a VAT number.
 */
export function getTaxNumberLabel(taxNumber: string, country: CountryCode, defaultLabel: string): string {
  if (country === 'AU') return 'ABN';
  if (!SIRENE_COUNTRIES.includes(country)) return defaultLabel;
  const compactNumber = taxNumber.replace(/[\s.-]/g, '');
  if (/^\d{14}$/.test(compactNumber)) return 'SIRET';
  if (/^\d{9}$/.test(compactNumber)) return 'SIREN';
  return TYPED_FRENCH_LABEL.test(taxNumber) ? '' : defaultLabel;
}
