import { z } from 'zod';

import { ASSET_KINDS, getImageMimeType } from '../assets';
import { toTimestamp } from '../calendarDate';
import { DOCUMENT_KINDS, type DocumentSnapshot } from '../document';
import { FORMAT_IDS } from '../formats';
import { calendarDateField, currencyField, LIMITS } from '../forms/fields';
import type { BusinessProfile } from '../forms/profile';
import { REGISTER_STATUSES, type RegisterEntry } from '../invoiceRegister';
import type { Job } from '../job';
import { JOB_STATUSES } from '../jobStatus';
import { LANGUAGES } from '../languages';
import { DISCOUNT_TYPES } from '../totals';

// These schemas check stored values. They are looser than the forms,
// so that a stricter form in a later release cannot make an earlier backup unreadable.

export const BACKUP_FORMAT = 'siteslip-backup';
/** Version 2 has the fields of version 1, and lets two jobs hold different invoices with one number. */
export const BACKUP_VERSION = 2;

const MAX_TEXT_LENGTH = 10_000;
const MAX_IMAGE_BASE64_LENGTH = 7 * 1024 * 1024;

// SQLite would cut a text at a NUL.
const text = z
  .string()
  .max(MAX_TEXT_LENGTH)
  .refine((value) => !value.includes('\0'));
const optionalText = text.nullable();
// Ids appear in routes and in file names.
const id = z.string().regex(/^[\w-]{1,64}$/);
const decimal = z.string().regex(/^\d{1,20}(\.\d{1,10})?$/);
const date = calendarDateField;
// Some JSON tools rewrite an instant with an offset. Stored timestamps are compared as text, so they need one form.
const timestamp = z.iso.datetime({ offset: true }).transform((value) => toTimestamp(new Date(value)));
const formatId = z.enum(FORMAT_IDS);
const language = z.enum(LANGUAGES).nullable();
const dayCount = z.int().min(0).max(LIMITS.estimateValidityDays);
const revision = z.int().min(1);
const timestamps = { createdAt: timestamp, updatedAt: timestamp };

const issuerSchema = z.object({
  name: text,
  addressLines: z.array(text).max(LIMITS.address),
  country: z.string().regex(/^[A-Z]{2}$/),
  phone: optionalText,
  email: optionalText,
  taxNumber: optionalText,
  taxLabel: optionalText,
  paymentInstructions: optionalText,
  legalFooter: optionalText,
});

const profileSchema: z.ZodType<BusinessProfile> = issuerSchema.extend({
  currency: currencyField,
  defaultTaxRate: decimal,
  defaultTaxNote: optionalText,
  language,
  defaultFormat: formatId,
  paymentTermsDays: dayCount,
  estimateValidityDays: dayCount,
});

const contactSchema = z.object({
  name: text,
  company: optionalText,
  email: optionalText,
  phone: optionalText,
  address: optionalText,
  taxNumber: optionalText,
});

const lineSchema = z.object({
  description: text,
  quantity: decimal,
  unit: text,
  unitPrice: decimal,
  discountType: z.enum(DISCOUNT_TYPES),
  discountValue: decimal,
  taxRate: decimal,
});

const jobContent = {
  title: text,
  siteAddress: optionalText,
  notes: optionalText,
  taxNote: optionalText,
  currency: currencyField,
  lineItems: z.array(lineSchema).max(LIMITS.lineItemCount),
};

const sums = {
  subtotal: decimal,
  taxGroups: z.array(z.object({ taxRate: decimal, net: decimal, tax: decimal })).max(LIMITS.lineItemCount),
  tax: decimal,
  total: decimal,
};

const snapshotContent = {
  ...jobContent,
  issuer: issuerSchema,
  client: contactSchema,
  totals: z.object({ lineNets: z.array(decimal), ...sums }),
  issueDate: date,
  documentNumber: text,
};

const snapshotSchema: z.ZodType<DocumentSnapshot> = z.discriminatedUnion('kind', [
  z.object({ ...snapshotContent, kind: z.literal('estimate'), revision, validUntil: date }),
  z.object({
    ...snapshotContent,
    kind: z.literal('invoice'),
    dueDate: date,
    supplyDate: date,
    estimateNumber: optionalText,
    replacedNumber: optionalText,
    deposit: z.object({ amount: decimal, balanceDue: decimal }).nullable(),
  }),
]);

const documentSchema = z.object({
  id,
  kind: z.enum(DOCUMENT_KINDS),
  documentNumber: text,
  revision,
  formatId: formatId.nullable(),
  language,
  askedAt: timestamp.nullable(),
  sentAt: timestamp.nullable(),
  voidedAt: timestamp.nullable(),
  createdAt: timestamp,
  snapshot: snapshotSchema,
});

export type BackupDocument = z.output<typeof documentSchema>;

export interface BackupJob extends Job {
  documents: BackupDocument[];
}

export const backupJobSchema: z.ZodType<BackupJob> = z.object({
  ...jobContent,
  ...timestamps,
  id,
  status: z.enum(JOB_STATUSES),
  statusDate: date,
  clientId: id.nullable(),
  clientName: text,
  clientCompany: optionalText,
  clientEmail: optionalText,
  clientPhone: optionalText,
  clientAddress: optionalText,
  clientTaxNumber: optionalText,
  depositAmount: decimal.nullable(),
  paymentTermsDays: dayCount.nullable(),
  formatId,
  language,
  estimateNumber: optionalText,
  estimateSharedAt: timestamp.nullable(),
  startedAt: timestamp.nullable(),
  completionDate: date.nullable(),
  invoiceNumber: optionalText,
  invoiceIssueDate: date.nullable(),
  dueDate: date.nullable(),
  invoiceSharedAt: timestamp.nullable(),
  paidDate: date.nullable(),
  cancelledAt: timestamp.nullable(),
  documents: z.array(documentSchema),
});

const registerEntrySchema: z.ZodType<RegisterEntry> = z
  .object({
    ...sums,
    ...timestamps,
    invoiceNumber: text,
    duplicateIndex: z.int().min(0),
    status: z.enum(REGISTER_STATUSES),
    title: text,
    issueDate: date,
    supplyDate: date,
    dueDate: date,
    paidDate: date.nullable(),
    clientName: text,
    clientCompany: optionalText,
    clientTaxNumber: optionalText,
    currency: currencyField,
    depositAmount: decimal.nullable(),
  })
  .refine((entry) => (entry.status === 'paid') === (entry.paidDate !== null), { path: ['paidDate'] });

const counterSchema = z.object({ prefix: text, nextNumber: z.int().min(1) });

/** The whole file. Jobs are the bulk of it, so they are checked in batches, with `backupJobSchema`. */
export const backupSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1).max(BACKUP_VERSION),
  createdAt: timestamp,
  profile: profileSchema,
  brandingToggles: z.object({
    signOnEstimate: z.boolean(),
    signOnInvoice: z.boolean(),
    sealOnEstimate: z.boolean(),
    sealOnInvoice: z.boolean(),
  }),
  images: z.partialRecord(z.enum(ASSET_KINDS), z.base64().max(MAX_IMAGE_BASE64_LENGTH).refine(getImageMimeType)),
  numbering: z.object({ estimate: counterSchema, invoice: counterSchema }),
  estimateNumbers: z.array(text),
  invoiceRegister: z.array(registerEntrySchema),
  clients: z.array(contactSchema.extend({ ...timestamps, id, notes: optionalText })),
  jobs: z.array(z.unknown()),
});

export type Backup = Omit<z.output<typeof backupSchema>, 'jobs'> & { jobs: BackupJob[] };

/** The part of a backup that comes from the database, its jobs aside. */
export type BackupRecords = Omit<Backup, 'format' | 'version' | 'createdAt' | 'images' | 'jobs'>;
