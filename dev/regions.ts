import type { RegionalSettings } from '@/adapters/system';
import type { Language } from '@/domain/languages';

const REGIONS = {
  US: { languageTags: ['en-US'], country: 'US', currency: 'USD', decimalSeparator: '.' },
  FR: { languageTags: ['fr-FR'], country: 'FR', currency: 'EUR', decimalSeparator: ',' },
  JP: { languageTags: ['ja-JP'], country: 'JP', currency: 'JPY', decimalSeparator: '.' },
} satisfies Record<string, RegionalSettings>;

export type Region = keyof typeof REGIONS;

export const REGION_CODES = Object.keys(REGIONS) as Region[];

/** Returns the settings of a phone in `region`, set to `language` or to the region's own. */
export function createRegionalSettings(region: Region, language?: Language): RegionalSettings {
  return language ? { ...REGIONS[region], languageTags: [language] } : REGIONS[region];
}
