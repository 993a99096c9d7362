import type {
  DocumentKind,
  DocumentLine,
  EstimateSnapshot,
  InvoiceSnapshot,
  PrintableDocument,
} from '@/domain/document';
import { LIMITS } from '@/domain/forms/fields';
import { calculateTotals } from '@/domain/totals';

type SnapshotFields = Omit<EstimateSnapshot, 'kind' | 'totals' | 'issuer' | 'client'> &
  Omit<InvoiceSnapshot, 'kind' | 'totals' | 'issuer' | 'client' | 'documentNumber'>;

/** Any field of a document or of its snapshot. The totals are calculated. */
export type DocumentOverrides = Partial<SnapshotFields & Omit<PrintableDocument, 'snapshot'>> & {
  kind?: DocumentKind;
  issuer?: Partial<InvoiceSnapshot['issuer']>;
  client?: Partial<InvoiceSnapshot['client']>;
};

export function buildLine(overrides: Partial<DocumentLine> = {}): DocumentLine {
  return {
    description: 'Labor',
    quantity: '1',
    unit: '',
    unitPrice: '19.99',
    discountType: 'none',
    discountValue: '0',
    taxRate: '7.25',
    ...overrides,
  };
}

/** Lines described as "Item 001", "Item 002" and so on. */
export function buildLines(
  count: number,
  getOverrides = (_index: number): Partial<DocumentLine> => ({}),
): DocumentLine[] {
  return Array.from({ length: count }, (_, index) =>
    buildLine({ description: `Item ${String(index + 1).padStart(3, '0')}`, ...getOverrides(index) }),
  );
}

/** A three-line invoice in US dollars, in `intl_classic` and English, unless `overrides` say otherwise. */
export function buildDocument(overrides: DocumentOverrides = {}): PrintableDocument {
  const {
    formatId = 'intl_classic',
    language = 'en',
    images = {},
    isVoid = false,
    paidDate = null,
    kind = 'invoice',
    issuer,
    client,
    ...fields
  } = overrides;
  const content = {
    documentNumber: kind === 'invoice' ? 'INV-0031' : 'EST-0042',
    title: 'Kitchen rewire',
    siteAddress: '18 Mill Street, Dayton',
    notes: null,
    taxNote: null,
    currency: 'USD',
    issueDate: '2027-03-05',
    revision: 1,
    validUntil: '2027-04-01',
    dueDate: '2027-04-04',
    supplyDate: '2027-03-04',
    estimateNumber: 'EST-0042',
    replacedNumber: null,
    deposit: null,
    lineItems: [
      buildLine({ description: 'Replace breaker panel', unit: 'ea', unitPrice: '640', taxRate: '8' }),
      buildLine({ description: '12/2 cable', quantity: '42.5', unit: 'ft', unitPrice: '1.8', taxRate: '8' }),
      buildLine({
        quantity: '6',
        unit: 'h',
        unitPrice: '85',
        discountType: 'percent',
        discountValue: '10',
        taxRate: '8',
      }),
    ],
    ...fields,
  };
  const snapshot = {
    ...content,
    kind,
    totals: calculateTotals(content.lineItems, content.currency),
    issuer: {
      name: 'Brightline Electric',
      addressLines: ['420 Canal Road', 'Dayton, OH 45402'],
      country: 'US',
      phone: '555-0100',
      email: 'office@brightline.example',
      taxNumber: '00-0000000',
      taxLabel: null,
      paymentInstructions: 'Bank transfer to Example Bank\nRouting 000000000 · Account 0000000',
      legalFooter: null,
      ...issuer,
    },
    client: {
      name: 'Harlow Bakery',
      company: null,
      email: null,
      phone: null,
      address: '18 Mill Street\nDayton, OH 45402',
      taxNumber: null,
      ...client,
    },
  } as PrintableDocument['snapshot'];
  return { snapshot, formatId, language, images, isVoid, paidDate };
}

/** Every text field at its length limit, filled by repeating `text`, with the largest amounts and a rate for each line. */
export function buildLargestOverrides(text: string, lineCount: number): DocumentOverrides {
  const fill = (length: number) => [...text.repeat(length)].slice(0, length).join('');
  const fillLine = (length: number) => fill(length).replace(/\n/g, ' ');
  const contact = {
    email: `${'m'.repeat(LIMITS.email - 12)}@example.com`,
    phone: '0'.repeat(LIMITS.phone),
    taxNumber: fillLine(LIMITS.taxNumber),
  };
  return {
    documentNumber: `${'W'.repeat(LIMITS.prefix)}10000`,
    estimateNumber: `${'M'.repeat(LIMITS.prefix)}10000`,
    replacedNumber: `${'W'.repeat(LIMITS.prefix)}9999`,
    title: fillLine(LIMITS.title),
    siteAddress: fill(LIMITS.address),
    notes: fill(LIMITS.longText),
    taxNote: fill(LIMITS.longText),
    deposit: { amount: '1000000000000.00', balanceDue: '8000000000000.00' },
    issuer: {
      ...contact,
      name: fillLine(LIMITS.name),
      addressLines: fill(LIMITS.address).split('\n'),
      taxLabel: fillLine(LIMITS.taxLabel),
      paymentInstructions: fill(LIMITS.longText),
      legalFooter: fill(LIMITS.longText),
    },
    client: {
      ...contact,
      name: fillLine(LIMITS.name),
      company: fillLine(LIMITS.name - 1),
      address: fill(LIMITS.address),
    },
    lineItems: buildLines(lineCount, (index) => ({
      description: fill(LIMITS.description),
      unit: fillLine(LIMITS.unit),
      taxRate: `${index}.1255`,
      ...(index === 0 && { unitPrice: '9900000000000', discountType: 'amount', discountValue: '900000000000.99' }),
      ...(index === 1 && { quantity: '999999999.999', unitPrice: '0.4375' }),
    })),
  };
}
