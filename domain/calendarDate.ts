import { constructFrom } from 'date-fns/constructFrom';
import { formatISO } from 'date-fns/formatISO';

import type { CalendarDate, Timestamp } from './primitives';

const MILLISECONDS_PER_DAY = 86_400_000;

// Arithmetic runs in UTC, where every day exists and has 24 hours.
function getUtcDate(date: CalendarDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function formatUtcDate(date: Date): CalendarDate {
  return date.toISOString().slice(0, 10);
}

/** Returns the date that the local fields of `instant` show. */
export function toCalendarDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' });
}

/** Returns the date of `timestamp` in the time zone of `now`. */
export function getTimestampDate(timestamp: Timestamp, now: Date): CalendarDate {
  return toCalendarDate(constructFrom(now, Date.parse(timestamp)));
}

/** Returns `instant` in UTC, also when it is a `Date` subclass whose `toISOString` adds an offset. */
export function toTimestamp(instant: Date): Timestamp {
  return new Date(instant.getTime()).toISOString();
}

export function isCalendarDate(text: string): boolean {
  const date = getUtcDate(text);
  return /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && !Number.isNaN(date.getTime()) && formatUtcDate(date) === text;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return formatUtcDate(new Date(getUtcDate(date).getTime() + dayCount * MILLISECONDS_PER_DAY));
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return (getUtcDate(end).getTime() - getUtcDate(start).getTime()) / MILLISECONDS_PER_DAY;
}

/** Returns the first day of the month that is `monthOffset` months from the month of `date`. */
export function getMonthStart(date: CalendarDate, monthOffset = 0): CalendarDate {
  const utcDate = getUtcDate(date);
  return formatUtcDate(new Date(Date.UTC(utcDate.getUTCFullYear(), utcDate.getUTCMonth() + monthOffset, 1)));
}
