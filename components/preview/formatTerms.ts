import type { Translate } from '@/locales/translator';

/** `30 days`, or `On receipt` for 0. */
export function formatTerms(t: Translate, dayCount: number): string {
  return dayCount === 0 ? t('preview.dates.onReceipt') : t('preview.dates.dayCount', { count: dayCount });
}
