import { countDaysBetween, getTimestampDate, toCalendarDate } from './calendarDate';
import type { Timestamp } from './primitives';

const REMINDER_INTERVAL_DAYS = 30;

/** True when an invoice has gone 30 days without a backup, and the reminder was not dismissed in the last 30. */
export function shouldRemindOfBackup(
  oldestUnsavedInvoiceAt: Timestamp | null,
  dismissedAt: Timestamp | null,
  now: Date,
): boolean {
  const hasIntervalPassed = (timestamp: Timestamp): boolean =>
    countDaysBetween(getTimestampDate(timestamp, now), toCalendarDate(now)) >= REMINDER_INTERVAL_DAYS;
  if (oldestUnsavedInvoiceAt === null || !hasIntervalPassed(oldestUnsavedInvoiceAt)) return false;
  return dismissedAt === null || hasIntervalPassed(dismissedAt);
}
