import { z } from 'zod';

import { countDaysBetween } from '../calendarDate';
import type { InvoiceSnapshot } from '../document';
import type { CalendarDate } from '../primitives';
import { calendarDateField, createIntegerField, LIMITS } from './fields';

/** The due date is `issueDate` plus `paymentTermsDays`. */
export const invoiceDatesSchema = z.object({
  issueDate: calendarDateField,
  supplyDate: calendarDateField,
  paymentTermsDays: createIntegerField(0, LIMITS.paymentTermsDays),
});

type InvoiceDatesFormValues = z.input<typeof invoiceDatesSchema>;
export type InvoiceDates = z.output<typeof invoiceDatesSchema>;

export function getInvoiceDates({ issueDate, supplyDate, dueDate }: InvoiceSnapshot): InvoiceDates {
  return { issueDate, supplyDate, paymentTermsDays: countDaysBetween(issueDate, dueDate) };
}

export function toInvoiceDatesFormValues(dates: InvoiceDates): InvoiceDatesFormValues {
  return { ...dates, paymentTermsDays: String(dates.paymentTermsDays) };
}

interface PaidDateFormValues {
  paidDate: CalendarDate;
}

export function createPaidDateSchema(today: CalendarDate): z.ZodType<PaidDateFormValues, PaidDateFormValues> {
  return z.object({ paidDate: calendarDateField.refine((date) => date <= today, 'futureDate') });
}
