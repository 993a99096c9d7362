import { addCalendarDays, countDaysBetween, toTimestamp } from '@/domain/calendarDate';
import { getChartMonths, getPeriod, shiftPeriod } from '@/domain/period';

import { createInstant } from '../support/factories';

test('a timestamp is in UTC whatever the time zone', () => {
  expect(toTimestamp(createInstant('2027-03-31T23:30:00Z', 'Asia/Tokyo'))).toBe('2027-03-31T23:30:00.000Z');
});

test('adding days crosses a leap day', () => {
  expect(addCalendarDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('a daylight saving change does not shorten a count of days', () => {
  expect(countDaysBetween('2027-03-01', '2027-03-31')).toBe(30);
});

test.each([
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['quarter', '2027-06-30', '2027-04-01', '2027-06-30'],
  ['year', '2027-12-31', '2027-01-01', '2027-12-31'],
])('the %s of %s runs from %s to %s', (unit, date, startDate, endDate) => {
  expect(getPeriod(unit, date)).toEqual({ unit, startDate, endDate });
});

test('the quarter before the first is the last of the previous year', () => {
  expect(shiftPeriod(getPeriod('quarter', '2027-01-31'), -1).startDate).toBe('2026-10-01');
});

test.each([
  ['month', 6, '2026-09-01'],
  ['quarter', 6, '2026-10-01'],
  ['year', 12, '2027-01-01'],
])("a %s's chart has %i months from %s", (unit, monthCount, startDate) => {
  const months = getChartMonths(getPeriod(unit, '2027-02-10'));
  expect([months.length, months[0].startDate]).toEqual([monthCount, startDate]);
});
