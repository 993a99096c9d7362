import type { DocumentSnapshot, PrintableDocument } from '@/domain/document';
import type { DecimalString } from '@/domain/primitives';
import { DOCUMENT_LABELS, type DocumentLabels } from '@/locales/documents';
import { createFormatter, type Formatter } from '@/locales/formatting';
import { fillPlaceholders } from '@/locales/placeholders';

const AUSTRALIAN_TITLE = 'Tax Invoice';

/** A labelled value. One with an empty value is not printed. */
export interface Field {
  label: string;
  value: string;
  isEmphasized?: boolean;
}

/** A document with the wording that every format prints. */
export interface DocumentContent extends PrintableDocument {
  labels: DocumentLabels;
  formatter: Formatter;
  formatMoney(amount: DecimalString): string;
  title: string;
  /** The title as traditional Japanese forms word it, such as 御見積書. */
  formalTitle: string;
  /** The number with its revision, or "Draft". */
  number: Field;
  issueDate: Field;
  /** The valid-until date of an estimate, or the due date of an invoice. */
  deadline: Field;
  /** An invoice's supply date, estimate number and replaced number. */
  references: Field[];
  /** The amount that the reader looks for first: the balance while one is due, otherwise the total. */
  headline: Field & { isBalance?: boolean };
  taxLabel: string;
}

function qualifyTitle(title: string, { snapshot, language }: PrintableDocument): string {
  const isTaxInvoice =
    snapshot.kind === 'invoice' && snapshot.issuer.country === 'AU' && Number(snapshot.totals.tax) > 0;
  if (!isTaxInvoice) return title;
  return language === 'en' ? AUSTRALIAN_TITLE : `${title} / ${AUSTRALIAN_TITLE}`;
}

function formatDocumentNumber(snapshot: DocumentSnapshot, labels: DocumentLabels): string {
  if (snapshot.documentNumber === null) return labels.draft;
  if (snapshot.kind === 'invoice' || snapshot.revision === 1) return snapshot.documentNumber;
  return fillPlaceholders(labels.revision, { number: snapshot.documentNumber, revision: snapshot.revision });
}

export function createContent(document: PrintableDocument): DocumentContent {
  const { snapshot, language } = document;
  const labels = DOCUMENT_LABELS[language];
  const formatter = createFormatter(language, snapshot.issuer.country);
  const formatMoney = (amount: DecimalString): string => formatter.formatMoney(amount, snapshot.currency);
  const number = formatDocumentNumber(snapshot, labels);
  const total = formatMoney(snapshot.totals.total);
  const commonContent = {
    ...document,
    labels,
    formatter,
    formatMoney,
    title: qualifyTitle(labels[snapshot.kind], document),
    issueDate: { label: labels.issueDate, value: formatter.formatDate(snapshot.issueDate) },
    taxLabel: snapshot.issuer.taxLabel ?? labels.tax,
  };
  if (snapshot.kind === 'estimate') {
    return {
      ...commonContent,
      formalTitle: labels.formalEstimate,
      number: { label: labels.estimateNumber, value: number },
      deadline: { label: labels.validUntil, value: formatter.formatDate(snapshot.validUntil) },
      references: [],
      headline: { label: labels.estimateAmount, value: total },
    };
  }
  return {
    ...commonContent,
    formalTitle: qualifyTitle(labels.formalInvoice, document),
    number: { label: labels.invoiceNumber, value: number },
    deadline: {
      label: labels.dueDate,
      value: formatter.formatDate(snapshot.dueDate),
      isEmphasized: !document.paidDate,
    },
    references: [
      { label: labels.supplyDate, value: formatter.formatDate(snapshot.supplyDate) },
      { label: labels.estimateNumber, value: snapshot.estimateNumber ?? '' },
      { label: labels.replacedNumber, value: snapshot.replacedNumber ?? '' },
    ],
    headline:
      snapshot.deposit && !document.paidDate
        ? { label: labels.balanceDue, value: formatMoney(snapshot.deposit.balanceDue), isBalance: true }
        : { label: labels.invoiceAmount, value: total },
  };
}
