import type {
  DocumentKind,
  DocumentLine,
  EstimateSnapshot,
  InvoiceSnapshot,
  PrintableDocument,
} from '@/domain/document';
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
  const contact = { email: `${'m'.repeat(60)}@example.com`, phone: '0'.repeat(40), taxNumber: fillLine(40) };
  return {
    documentNumber: `${'W'.repeat(20)}10000`,
    estimateNumber: `${'M'.repeat(20)}10000`,
    replacedNumber: `${'W'.repeat(20)}9999`,
    title: fillLine(80),
    siteAddress: fill(300),
    notes: fill(2000),
    taxNote: fill(2000),
    deposit: { amount: '1000000000000.00', balanceDue: '8000000000000.00' },
    issuer: {
      ...contact,
      name: fillLine(120),
      addressLines: fill(300).split('\n'),
      taxLabel: fillLine(20),
      paymentInstructions: fill(2000),
      legalFooter: fill(2000),
    },
    client: { ...contact, name: fillLine(120), company: fillLine(119), address: fill(300) },
    lineItems: buildLines(lineCount, (index) => ({
      description: fill(200),
      unit: fillLine(20),
      taxRate: `${index}.1255`,
      ...(index === 0 && { unitPrice: '9900000000000', discountType: 'amount', discountValue: '900000000000.99' }),
      ...(index === 1 && { quantity: '999999999.999', unitPrice: '0.4375' }),
    })),
  };
}
