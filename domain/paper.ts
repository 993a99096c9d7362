import type { CountryCode } from './primitives';

export type PaperSize = 'a4' | 'letter';

/** Page dimensions in points (1/72 inch). */
export const PAPER_DIMENSIONS: Record<PaperSize, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};

// Source: Unicode CLDR 46, measurementData.
const LETTER_COUNTRIES = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

export function getPaperSize(country: CountryCode): PaperSize {
  return LETTER_COUNTRIES.includes(country) ? 'letter' : 'a4';
}
