import { z } from 'zod';

import { type DecimalSeparator, formatDecimalInput } from '../decimalInput';
import { isTotalTooLarge } from '../money';
import type { CurrencyCode, DecimalString } from '../primitives';
import { calculateTotals } from '../totals';
import { createIssueMessage } from '../validationIssue';
import { type ClientFormValues, type ClientInput, clientSchema } from './client';
import { createDepositField, findDepositIssue } from './deposit';
import {
  createOptionalIntegerField,
  createOptionalTextField,
  createRequiredTextField,
  createTextField,
  currencyField,
  LIMITS,
  rejectValue,
} from './fields';
import { createLineItemSchema, type LineItemInput } from './lineItem';
import type { BusinessProfile } from './profile';

/** The job's own copy of its client's details. `clientId` is null for a client who is not saved. */
export interface JobClient {
  clientId: string | null;
  clientName: string;
  clientCompany: string | null;
  clientEmail: string | null;
  clientPhone: string | null;
  clientAddress: string | null;
  clientTaxNumber: string | null;
}

export interface JobInput extends JobClient {
  title: string;
  siteAddress: string | null;
  notes: string | null;
  taxNote: string | null;
  currency: CurrencyCode;
  depositAmount: DecimalString | null;
  /** Null means the profile's terms on the day that the invoice is issued. */
  paymentTermsDays: number | null;
  lineItems: LineItemInput[];
}

/** The editor's fields as typed. `lineItems` holds the output of the line item schema, ready for `calculateTotals`. */
export type JobFormValues = Record<Exclude<keyof JobInput, 'clientId' | 'lineItems'>, string> &
  Pick<JobInput, 'clientId' | 'lineItems'>;

export function createJobSchema(separator: DecimalSeparator): z.ZodType<JobInput, JobFormValues> {
  return z
    .object({
      title: createRequiredTextField(LIMITS.title),
      clientId: z.string().nullable(),
      clientName: createTextField(LIMITS.name),
      clientCompany: clientSchema.shape.company,
      clientEmail: clientSchema.shape.email,
      clientPhone: clientSchema.shape.phone,
      clientAddress: clientSchema.shape.address,
      clientTaxNumber: clientSchema.shape.taxNumber,
      siteAddress: createOptionalTextField(LIMITS.address),
      notes: createOptionalTextField(LIMITS.longText),
      taxNote: createOptionalTextField(LIMITS.longText),
      currency: currencyField,
      depositAmount: createDepositField(separator),
      paymentTermsDays: createOptionalIntegerField(0, LIMITS.paymentTermsDays),
      lineItems: z
        .array(createLineItemSchema('.'))
        .max(LIMITS.lineItemCount, createIssueMessage('tooManyLineItems', { count: LIMITS.lineItemCount })),
    })
    .transform((job, context) => {
      const { total } = calculateTotals(job.lineItems, job.currency);
      if (isTotalTooLarge(total, job.currency)) return rejectValue(context, 'totalTooLarge', ['lineItems']);
      const depositIssue = findDepositIssue(job.depositAmount, total, job.currency);
      return depositIssue ? rejectValue(context, depositIssue, ['depositAmount']) : job;
    });
}

export function toJobClient(client: (ClientInput & { id: string }) | null): JobClient {
  return {
    clientId: client?.id ?? null,
    clientName: client?.name ?? '',
    clientCompany: client?.company ?? null,
    clientEmail: client?.email ?? null,
    clientPhone: client?.phone ?? null,
    clientAddress: client?.address ?? null,
    clientTaxNumber: client?.taxNumber ?? null,
  };
}

/** Returns the client that was typed into a job, for saving to the client list. A company can stand for its name. */
export function getTypedClient(values: JobFormValues): ClientFormValues {
  return {
    name: values.clientName.trim() || values.clientCompany,
    company: values.clientCompany,
    email: values.clientEmail,
    phone: values.clientPhone,
    address: values.clientAddress,
    taxNumber: values.clientTaxNumber,
    notes: '',
  };
}

/** Returns a new job with the profile's defaults, for `client` when given. Its `title` is empty. */
export function createEmptyJob(
  profile: BusinessProfile,
  client: (ClientInput & { id: string }) | null = null,
): JobInput {
  return {
    ...toJobClient(client),
    title: '',
    siteAddress: null,
    notes: null,
    taxNote: profile.defaultTaxNote,
    currency: profile.currency,
    depositAmount: null,
    paymentTermsDays: null,
    lineItems: [],
  };
}

export function toJobFormValues(job: JobInput, separator: DecimalSeparator): JobFormValues {
  return {
    title: job.title,
    clientId: job.clientId,
    clientName: job.clientName,
    clientCompany: job.clientCompany ?? '',
    clientEmail: job.clientEmail ?? '',
    clientPhone: job.clientPhone ?? '',
    clientAddress: job.clientAddress ?? '',
    clientTaxNumber: job.clientTaxNumber ?? '',
    siteAddress: job.siteAddress ?? '',
    notes: job.notes ?? '',
    taxNote: job.taxNote ?? '',
    currency: job.currency,
    depositAmount: formatDecimalInput(job.depositAmount ?? '', separator),
    paymentTermsDays: String(job.paymentTermsDays ?? ''),
    lineItems: job.lineItems,
  };
}
