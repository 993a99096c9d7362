export const FORMAT_IDS = [
  'intl_classic',
  'intl_modern',
  'intl_compact',
  'jp_mitsumori_seikyu',
  'jp_qualified_invoice',
  'jp_simple',
] as const;

export type FormatId = (typeof FORMAT_IDS)[number];
