import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/primitives';

import { useDatabaseQuery } from './useDatabaseQuery';

/** The phone's date, read again after each write and on returning to the foreground. */
export function useToday(): CalendarDate {
  return useDatabaseQuery(['today'], (_database, now) => toCalendarDate(now));
}
