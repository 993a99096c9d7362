import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { fr } from 'date-fns/locale/fr';
import { id } from 'date-fns/locale/id';
import { it } from 'date-fns/locale/it';
import { ja } from 'date-fns/locale/ja';
import { ko } from 'date-fns/locale/ko';
import { nl } from 'date-fns/locale/nl';
import { pl } from 'date-fns/locale/pl';
import { ptBR } from 'date-fns/locale/pt-BR';
import { th } from 'date-fns/locale/th';
import { tr } from 'date-fns/locale/tr';
import { vi } from 'date-fns/locale/vi';
import { zhCN } from 'date-fns/locale/zh-CN';
import { zhTW } from 'date-fns/locale/zh-TW';
import { parseISO } from 'date-fns/parseISO';

import { getMinorUnitDigits } from '@/domain/currency';
import type { Language } from '@/domain/languages';
import type { CalendarDate, CountryCode, CurrencyCode, DecimalString } from '@/domain/primitives';

interface DatePatterns {
  locale: Locale;
  date: string;
  dayMonth: string;
  monthYear: string;
}

const DAY_FIRST = { date: 'd MMM y', dayMonth: 'd MMM', monthYear: 'LLLL y' };
const MONTH_FIRST = { date: 'MMM d, y', dayMonth: 'MMM d', monthYear: 'LLLL y' };
const HAN = { date: 'y年M月d日', dayMonth: 'M月d日', monthYear: 'y年M月' };

const DATE_PATTERNS: Record<Language, DatePatterns> = {
  en: { locale: enUS, ...DAY_FIRST },
  ja: { locale: ja, ...HAN },
  fr: { locale: fr, ...DAY_FIRST },
  es: { locale: es, ...DAY_FIRST },
  de: { locale: de, date: 'd. MMM y', dayMonth: 'd. MMM', monthYear: 'LLLL y' },
  it: { locale: it, ...DAY_FIRST },
  'pt-BR': { locale: ptBR, ...DAY_FIRST },
  nl: { locale: nl, ...DAY_FIRST },
  pl: { locale: pl, ...DAY_FIRST },
  tr: { locale: tr, ...DAY_FIRST },
  ko: { locale: ko, date: 'y년 M월 d일', dayMonth: 'M월 d일', monthYear: 'y년 M월' },
  'zh-Hans': { locale: zhCN, ...HAN },
  'zh-Hant': { locale: zhTW, ...HAN },
  id: { locale: id, ...DAY_FIRST },
  vi: { locale: vi, date: "d 'thg' M, y", dayMonth: "d 'thg' M", monthYear: "'Tháng' M, y" },
  th: { locale: th, ...DAY_FIRST },
};

const MONTH_FIRST_COUNTRIES = ['US', 'CA', 'PH', 'PR'];
const MAX_FRACTION_DIGITS = 4;

export interface Formatter {
  /** `$1,269.54`. A unit price keeps decimals beyond the currency's minor units. */
  formatMoney(amount: DecimalString, currency: CurrencyCode): string;
  /** `1,269.54`: as `formatMoney`, without the symbol. */
  formatAmount(amount: DecimalString, currency: CurrencyCode): string;
  /** `42.5` */
  formatDecimal(value: DecimalString): string;
  /** `8.875%` for the value `"8.875"`. */
  formatPercent(value: DecimalString): string;
  /** `$` */
  formatCurrencySymbol(currency: CurrencyCode): string;
  /** `Mar 2, 2027` */
  formatDate(date: CalendarDate): string;
  /** `Mar 2` when `date` is in the year of `today`, otherwise as `formatDate`. */
  formatShortDate(date: CalendarDate, today: CalendarDate): string;
  /** `March 2027` */
  formatMonthYear(date: CalendarDate): string;
  /** `Mar` or `M` */
  formatMonth(date: CalendarDate, width: 'short' | 'narrow'): string;
}

/**
 * Formats numbers and dates in `language`, with the conventions of `country`.
 * Amounts have at most 15 digits, so they convert to `number` without loss.
 */
export function createFormatter(language: Language, country: CountryCode | null): Formatter {
  const numberLocale = country && language !== 'pt-BR' ? `${language}-${country}` : language;
  const isMonthFirst = language === 'en' && MONTH_FIRST_COUNTRIES.includes(country ?? 'US');
  const patterns = isMonthFirst ? { ...DATE_PATTERNS.en, ...MONTH_FIRST } : DATE_PATTERNS[language];
  // Thai has no month initials, so the month's number stands in.
  const narrowMonthPattern = language === 'th' ? 'L' : 'LLLLL';
  // Constructing an Intl.NumberFormat costs far more than using one.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatNumber(value: number, options: Intl.NumberFormatOptions): string {
    const cacheKey = JSON.stringify(options);
    const numberFormat =
      numberFormats.get(cacheKey) ??
      new Intl.NumberFormat(numberLocale, { maximumFractionDigits: MAX_FRACTION_DIGITS, ...options });
    numberFormats.set(cacheKey, numberFormat);
    return numberFormat.format(value);
  }

  function formatPattern(date: CalendarDate, pattern: string): string {
    const text = format(parseISO(date), pattern, { locale: patterns.locale });
    // French writes the first of a month as an ordinal, and no other day.
    return language === 'fr' ? text.replace(/^1 /, '1er ') : text;
  }

  return {
    formatMoney: (amount, currency) =>
      formatNumber(Number(amount), {
        style: 'currency',
        currency,
        minimumFractionDigits: getMinorUnitDigits(currency),
      }),
    formatAmount: (amount, currency) =>
      formatNumber(Number(amount), { minimumFractionDigits: getMinorUnitDigits(currency) }),
    formatDecimal: (value) => formatNumber(Number(value), { minimumFractionDigits: 0 }),
    formatPercent: (value) => formatNumber(Number(value) / 100, { style: 'percent', minimumFractionDigits: 0 }),
    formatCurrencySymbol: (currency) =>
      formatNumber(0, { style: 'currency', currency, minimumFractionDigits: 0 }).replace(/[0\s]/g, ''),
    formatDate: (date) => formatPattern(date, patterns.date),
    formatShortDate: (date, today) =>
      formatPattern(date, date.slice(0, 4) === today.slice(0, 4) ? patterns.dayMonth : patterns.date),
    formatMonthYear: (date) => formatPattern(date, patterns.monthYear),
    formatMonth: (date, width) => formatPattern(date, width === 'short' ? 'LLL' : narrowMonthPattern),
  };
}

export const DETAIL_SEPARATOR = ' · ';

/** Joins independent details, such as `Harlow Bakery · Mar 4`, leaving out the empty ones. */
export function joinDetails(details: readonly (string | null | false)[]): string {
  return details.filter(Boolean).join(DETAIL_SEPARATOR);
}
