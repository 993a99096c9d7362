import { useLocalization } from '@/context/LocalizationContext';
import { getQuarterNumber, type Period } from '@/domain/period';

/** Returns a title such as "March 2027", "Q1 2027" or "2027". */
export function usePeriodTitle({ unit, startDate }: Period): string {
  const { t, formatter } = useLocalization();
  const year = startDate.slice(0, 4);
  switch (unit) {
    case 'month':
      return formatter.formatMonthYear(startDate);
    case 'quarter':
      return t('dashboard.quarterTitle', { quarter: getQuarterNumber(startDate), year });
    case 'year':
      return t('dashboard.yearTitle', { year });
  }
}
