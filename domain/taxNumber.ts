export type QualifiedTaxNumberProblem = 'missing' | 'malformed';

const QUALIFIED_TAX_NUMBER = /^T\d{13}$/;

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
