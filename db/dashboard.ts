import { and, count, eq, isNotNull, ne, or, type SQL, sql } from 'drizzle-orm';

import { fromMinorUnits } from '@/domain/money';
import { type DateRange, getChartMonths, type Period } from '@/domain/period';
import type { CalendarDate, CurrencyCode, DecimalString } from '@/domain/primitives';

import type { Database } from './database';
import { requireProfile } from './profile';
import { jobs } from './schema';
import { matchDateRange, sumMinorUnits } from './sqlFragments';

/** The invoices issued in one month. `paid`, which includes deposits, and `outstanding` add up to `invoiced`. */
export interface DashboardMonth {
  startDate: CalendarDate;
  isInPeriod: boolean;
  invoiced: DecimalString;
  paid: DecimalString;
  outstanding: DecimalString;
}

export interface Dashboard {
  /** The profile's currency, the only one that is summed. */
  currency: CurrencyCode;
  /** False until a job is completed, in any period. */
  hasInvoices: boolean;
  /** By completion date, in any currency. */
  completedJobCount: number;
  /** By issue date. */
  revenueInvoiced: DecimalString;
  /** By paid date. */
  revenuePaid: DecimalString;
  /** The balance due on the unpaid invoices that were issued in the period. */
  outstanding: DecimalString;
  /** The jobs invoiced or paid in the period that the sums leave out. */
  otherCurrencyJobCount: number;
  months: DashboardMonth[];
}

interface InvoiceSums {
  invoiced: bigint;
  outstanding: bigint;
}

function countMatchingJobs(database: Database, condition: SQL | undefined): number {
  return database.select({ jobCount: count() }).from(jobs).where(condition).get()?.jobCount ?? 0;
}

function sumInvoices(database: Database, range: DateRange, currency: CurrencyCode): InvoiceSums {
  const sums = database
    .select({
      invoiced: sumMinorUnits(jobs.totalMinorUnits),
      outstanding: sumMinorUnits(sql`iif(${eq(jobs.status, 'completed')}, ${jobs.balanceMinorUnits}, 0)`),
    })
    .from(jobs)
    .where(and(matchDateRange(jobs.invoiceIssueDate, range), eq(jobs.currency, currency)))
    .get();
  return { invoiced: BigInt(sums?.invoiced ?? 0), outstanding: BigInt(sums?.outstanding ?? 0) };
}

export function getDashboard(database: Database, period: Period): Dashboard {
  const { currency } = requireProfile(database);
  const toAmount = (minorUnits: bigint | string): DecimalString => fromMinorUnits(minorUnits, currency);
  const months = getChartMonths(period).map((month) => ({
    startDate: month.startDate,
    isInPeriod: month.startDate >= period.startDate,
    ...sumInvoices(database, month, currency),
  }));
  const sumPeriod = (figure: keyof InvoiceSums): DecimalString =>
    toAmount(months.reduce((sum, month) => (month.isInPeriod ? sum + month[figure] : sum), BigInt(0)));
  const payments = database
    .select({ paid: sumMinorUnits(jobs.totalMinorUnits) })
    .from(jobs)
    .where(and(matchDateRange(jobs.paidDate, period), eq(jobs.currency, currency)))
    .get();
  const isInvoicedOrPaid = or(matchDateRange(jobs.invoiceIssueDate, period), matchDateRange(jobs.paidDate, period));
  const firstInvoice = database
    .select({ issueDate: jobs.invoiceIssueDate })
    .from(jobs)
    .where(isNotNull(jobs.invoiceIssueDate))
    .limit(1)
    .get();
  return {
    currency,
    hasInvoices: firstInvoice !== undefined,
    completedJobCount: countMatchingJobs(database, matchDateRange(jobs.completionDate, period)),
    revenueInvoiced: sumPeriod('invoiced'),
    revenuePaid: toAmount(payments?.paid ?? '0'),
    outstanding: sumPeriod('outstanding'),
    otherCurrencyJobCount: countMatchingJobs(database, and(isInvoicedOrPaid, ne(jobs.currency, currency))),
    months: months.map(({ invoiced, outstanding, ...month }) => ({
      ...month,
      invoiced: toAmount(invoiced),
      paid: toAmount(invoiced - outstanding),
      outstanding: toAmount(outstanding),
    })),
  };
}
