import { addCalendarDays, getMonthStart } from './calendarDate';
import type { CalendarDate } from './primitives';

export const PERIOD_UNITS = ['month', 'quarter', 'year'] as const;

export type PeriodUnit = (typeof PERIOD_UNITS)[number];

/** Both ends are included. */
export interface DateRange {
  startDate: CalendarDate;
  endDate: CalendarDate;
}

export interface Period extends DateRange {
  unit: PeriodUnit;
}

const MONTH_COUNTS: Record<PeriodUnit, number> = { month: 1, quarter: 3, year: 12 };
const MIN_CHART_MONTH_COUNT = 6;

function getMonthIndex(date: CalendarDate): number {
  return Number(date.slice(5, 7)) - 1;
}

/** Returns the calendar month, quarter or year that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: CalendarDate): Period {
  const monthCount = MONTH_COUNTS[unit];
  const startDate = getMonthStart(date, -(getMonthIndex(date) % monthCount));
  return { unit, startDate, endDate: addCalendarDays(getMonthStart(startDate, monthCount), -1) };
}

/** An `offset` of -1 gives the previous period, and 1 the next. */
export function shiftPeriod(period: Period, offset: number): Period {
  return getPeriod(period.unit, getMonthStart(period.startDate, offset * MONTH_COUNTS[period.unit]));
}

/** Returns 1 to 4. */
export function getQuarterNumber(date: CalendarDate): number {
  return Math.floor(getMonthIndex(date) / MONTH_COUNTS.quarter) + 1;
}

/** Returns the chart's months, oldest first: at least six, ending with the period. */
export function getChartMonths(period: Period): Period[] {
  const length = Math.max(MONTH_COUNTS[period.unit], MIN_CHART_MONTH_COUNT);
  const lastMonth = getPeriod('month', period.endDate);
  return Array.from({ length }, (_, index) => shiftPeriod(lastMonth, index + 1 - length));
}
