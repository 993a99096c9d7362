import type { Language } from '@/domain/languages';
import type { CountryCode } from '@/domain/primitives';

type UnitNames = [piece: string, hour: string, day: string, length: string, area: string, lumpSum: string];

const METRIC_UNITS: Record<Language, UnitNames> = {
  en: ['ea', 'h', 'day', 'm', 'm²', 'lot'],
  ja: ['個', '時間', '日', 'm', 'm²', '式'],
  fr: ['u', 'h', 'jour', 'm', 'm²', 'forfait'],
  es: ['ud.', 'h', 'día', 'm', 'm²', 'lote'],
  de: ['Stk.', 'Std.', 'Tag', 'm', 'm²', 'pauschal'],
  it: ['pz', 'h', 'giorno', 'm', 'm²', 'a corpo'],
  'pt-BR': ['un', 'h', 'diária', 'm', 'm²', 'serviço'],
  nl: ['st.', 'uur', 'dag', 'm', 'm²', 'post'],
  pl: ['szt.', 'godz.', 'dzień', 'mb', 'm²', 'kpl.'],
  tr: ['adet', 'saat', 'gün', 'm', 'm²', 'götürü'],
  ko: ['개', '시간', '일', 'm', 'm²', '식'],
  'zh-Hans': ['个', '小时', '天', '米', '平方米', '项'],
  'zh-Hant': ['個', '小時', '天', '公尺', '平方公尺', '式'],
  id: ['buah', 'jam', 'hari', 'm', 'm²', 'paket'],
  vi: ['cái', 'giờ', 'ngày', 'm', 'm²', 'gói'],
  th: ['ชิ้น', 'ชม.', 'วัน', 'ม.', 'ตร.ม.', 'งาน'],
};

const IMPERIAL_COUNTRIES: CountryCode[] = ['US', 'LR'];

/** Returns the units that the line item sheet offers to a business in `country`. */
export function getCommonUnits(language: Language, country: CountryCode): string[] {
  if (!IMPERIAL_COUNTRIES.includes(country)) return METRIC_UNITS[language];
  const [piece, hour, day, , , lumpSum] = METRIC_UNITS[language];
  return [piece, hour, day, 'ft', language === 'en' ? 'sq ft' : 'ft²', lumpSum];
}
