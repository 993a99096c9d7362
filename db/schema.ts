import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { DocumentKind, DocumentSnapshot } from '@/domain/document';
import type { EditorDraft } from '@/domain/editorDraft';
import type { FormatId } from '@/domain/formats';
import type { RegisterStatus } from '@/domain/invoiceRegister';
import type { JobStatus } from '@/domain/jobStatus';
import type { Language } from '@/domain/languages';
import type { DiscountType, TaxGroup } from '@/domain/totals';

// Decimals, calendar dates (`…Date`) and timestamps (`…At`) are text, in the forms of domain/primitives.ts.
// File paths are relative to the app's document directory.

/** The primary key of the only row of `profile`, `branding`, `entitlement` and `backup_state`. */
export const SINGLETON_ID = 1;

export const profile = sqliteTable('profile', {
  id: integer().primaryKey(),
  name: text().notNull(),
  addressLines: text({ mode: 'json' }).$type<string[]>().notNull(),
  country: text().notNull(),
  phone: text(),
  email: text(),
  taxNumber: text(),
  taxLabel: text(),
  currency: text().notNull(),
  defaultTaxRate: text().notNull(),
  defaultTaxNote: text(),
  language: text().$type<Language>(),
  defaultFormat: text().$type<FormatId>().notNull(),
  paymentInstructions: text(),
  legalFooter: text(),
  paymentTermsDays: integer().notNull(),
  estimateValidityDays: integer().notNull(),
  updatedAt: text().notNull(),
});

/** Separate from `profile`, because images are picked or downloaded before the profile is first saved. */
export const branding = sqliteTable('branding', {
  id: integer().primaryKey(),
  logoPath: text(),
  signaturePath: text(),
  sealPath: text(),
  signOnEstimate: integer({ mode: 'boolean' }).notNull(),
  signOnInvoice: integer({ mode: 'boolean' }).notNull(),
  sealOnEstimate: integer({ mode: 'boolean' }).notNull(),
  sealOnInvoice: integer({ mode: 'boolean' }).notNull(),
});

export const counters = sqliteTable('counters', {
  kind: text().$type<DocumentKind>().primaryKey(),
  prefix: text().notNull(),
  nextNumber: integer().notNull(),
});

export const clients = sqliteTable(
  'clients',
  {
    id: text().primaryKey(),
    name: text().notNull(),
    company: text(),
    email: text(),
    phone: text(),
    address: text(),
    taxNumber: text(),
    notes: text(),
    /** Starts with the normalized name, so it is also the sort key. */
    searchText: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('clients_by_name').on(table.searchText, table.id)],
);

export const jobs = sqliteTable(
  'jobs',
  {
    id: text().primaryKey(),
    title: text().notNull(),
    status: text().$type<JobStatus>().notNull(),
    /** The date that the Jobs list shows and sorts by: when the job entered its status. */
    statusDate: text().notNull(),
    clientId: text().references(() => clients.id, { onDelete: 'set null' }),
    clientName: text().notNull(),
    clientCompany: text(),
    clientEmail: text(),
    clientPhone: text(),
    clientAddress: text(),
    clientTaxNumber: text(),
    siteAddress: text(),
    notes: text(),
    taxNote: text(),
    currency: text().notNull(),
    depositAmount: text(),
    paymentTermsDays: integer(),
    /** Integers, so that SQL sums them exactly. */
    totalMinorUnits: integer().notNull(),
    balanceMinorUnits: integer().notNull(),
    formatId: text().$type<FormatId>().notNull(),
    language: text().$type<Language>(),
    estimateNumber: text(),
    estimateSharedAt: text(),
    startedAt: text(),
    completionDate: text(),
    invoiceNumber: text(),
    invoiceIssueDate: text(),
    dueDate: text(),
    invoiceSharedAt: text(),
    paidDate: text(),
    cancelledAt: text(),
    searchText: text().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  // The trailing columns make each index cover its query.
  (table) => [
    index('jobs_by_status').on(table.status, table.statusDate, table.createdAt, table.searchText),
    index('jobs_by_client').on(table.clientId, table.status, table.currency, table.balanceMinorUnits),
    index('jobs_by_issue_date').on(
      table.invoiceIssueDate,
      table.currency,
      table.status,
      table.totalMinorUnits,
      table.balanceMinorUnits,
    ),
    index('jobs_by_paid_date').on(table.paidDate, table.currency, table.totalMinorUnits, table.invoiceIssueDate),
    index('jobs_by_completion_date').on(table.completionDate),
  ],
);

/** Maintained by the `jobs_count_*` triggers. A migration that rebuilds `jobs` must create them again. */
export const jobCounts = sqliteTable('job_counts', {
  status: text().$type<JobStatus>().primaryKey(),
  jobCount: integer().notNull(),
});

export const lineItems = sqliteTable(
  'line_items',
  {
    /** A save replaces the job's rows, so a higher id is a more recent use. Suggestions rely on this. */
    id: integer().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    description: text().notNull(),
    quantity: text().notNull(),
    unit: text().notNull(),
    unitPrice: text().notNull(),
    discountType: text().$type<DiscountType>().notNull(),
    discountValue: text().notNull(),
    taxRate: text().notNull(),
    /** The job's currency, copied so that a suggested price is found by index. */
    currency: text().notNull(),
    searchText: text().notNull(),
  },
  (table) => [
    uniqueIndex('line_items_by_job').on(table.jobId, table.position),
    index('line_items_by_description').on(table.currency, table.searchText),
  ],
);

/** An estimate revision that was handed to the share sheet, or an issued invoice. */
export const documents = sqliteTable(
  'documents',
  {
    id: text().primaryKey(),
    jobId: text()
      .notNull()
      .references(() => jobs.id, { onDelete: 'cascade' }),
    kind: text().$type<DocumentKind>().notNull(),
    documentNumber: text().notNull(),
    /** Counts from 1 within the job and kind. */
    revision: integer().notNull(),
    /** An invoice's own format and language. Both are null for an estimate, which follows its job. */
    formatId: text().$type<FormatId>(),
    language: text().$type<Language>(),
    /** Set while "Did you send it?" is unanswered. */
    askedAt: text(),
    sentAt: text(),
    voidedAt: text(),
    pdfPath: text(),
    createdAt: text().notNull(),
    snapshot: text({ mode: 'json' }).$type<DocumentSnapshot>().notNull(),
  },
  (table) => [
    uniqueIndex('documents_by_job').on(table.jobId, table.kind, table.revision),
    index('documents_by_question').on(table.askedAt),
  ],
);

/** Every invoice ever issued. No invoice ever leaves it, and the primary key keeps a number from being issued twice. */
export const invoiceRegister = sqliteTable(
  'invoice_register',
  {
    invoiceNumber: text().notNull(),
    /** 0, unless a restore brought a different invoice with the same number. */
    duplicateIndex: integer().notNull().default(0),
    status: text().$type<RegisterStatus>().notNull(),
    title: text().notNull(),
    issueDate: text().notNull(),
    supplyDate: text().notNull(),
    dueDate: text().notNull(),
    paidDate: text(),
    clientName: text().notNull(),
    clientCompany: text(),
    clientTaxNumber: text(),
    currency: text().notNull(),
    taxGroups: text({ mode: 'json' }).$type<TaxGroup[]>().notNull(),
    subtotal: text().notNull(),
    tax: text().notNull(),
    total: text().notNull(),
    depositAmount: text(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.invoiceNumber, table.duplicateIndex] }),
    index('invoice_register_by_issue_date').on(table.issueDate, table.invoiceNumber),
    index('invoice_register_by_creation').on(table.createdAt),
  ],
);

/** Every estimate number ever reserved. Rows are never deleted. */
export const estimateRegister = sqliteTable('estimate_register', {
  estimateNumber: text().primaryKey(),
});

export const editorDrafts = sqliteTable('editor_drafts', {
  /** The job's id, or a constant for the job that has never been saved. */
  id: text().primaryKey(),
  jobId: text().references(() => jobs.id, { onDelete: 'cascade' }),
  values: text('form_values', { mode: 'json' }).$type<EditorDraft['values']>().notNull(),
  openLineItem: text({ mode: 'json' }).$type<EditorDraft['openLineItem']>(),
  updatedAt: text().notNull(),
});

/** The server's latest verification result. */
export const entitlement = sqliteTable('entitlement', {
  id: integer().primaryKey(),
  productId: text(),
  active: integer({ mode: 'boolean' }).notNull(),
  expiresAt: text(),
  lastCheckedAt: text().notNull(),
});

/** Purchases that the server has not verified yet. */
export const pendingReceipts = sqliteTable('pending_receipts', {
  receipt: text().primaryKey(),
  store: text().$type<'app_store' | 'google_play'>().notNull(),
});

export const backupState = sqliteTable('backup_state', {
  id: integer().primaryKey(),
  lastBackupAt: text(),
  reminderDismissedAt: text(),
});
