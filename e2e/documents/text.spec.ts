import { expect, test } from '@playwright/test';

import { normalizePdfText } from '@/__tests__/support/pdfText';
import { buildLine } from '@/__tests__/support/printableDocuments';
import { DOCUMENT_KINDS } from '@/domain/document';
import { FORMAT_IDS } from '@/domain/formats';
import { LANGUAGES } from '@/domain/languages';
import { DOCUMENT_LABELS } from '@/locales/documents';

import { printDocument } from './printDocument';

function expectTexts(text: string, expectedTexts: string[]) {
  for (const expectedText of expectedTexts) expect(text).toContain(normalizePdfText(expectedText));
}

for (const formatId of FORMAT_IDS) {
  for (const kind of DOCUMENT_KINDS) {
    test(`${formatId} prints a short ${kind} on one page`, async ({ browser }) => {
      const { pages, text } = await printDocument(browser, { formatId, kind, notes: 'Power is off for 3 hours.' });

      expect(pages).toHaveLength(1);
      expectTexts(text, ['Brightline Electric', '420 Canal Road', '00-0000000', 'Harlow Bakery', 'Kitchen rewire']);
      expectTexts(text, [
        '12/2 cable',
        '42.5 ft',
        '76.50',
        '1,175.50',
        '94.04',
        '$1,269.54',
        'Power is off for 3 hours.',
      ]);
      expectTexts(
        text,
        kind === 'estimate'
          ? ['Estimate', 'EST-0042', 'Mar 5, 2027', 'Apr 1, 2027']
          : ['Invoice', 'INV-0031', 'EST-0042', 'Mar 5, 2027', 'Mar 4, 2027', 'Apr 4, 2027', 'Example Bank'],
      );
    });
  }

  test(`${formatId} prints markup in every text field as text`, async ({ browser }) => {
    const values: string[] = [];
    const createMarkup = () => {
      values.push(`</p><b x="${values.length}">&lt;%{name}`);
      return values.at(-1)!;
    };
    const createContact = () => ({
      name: createMarkup(),
      phone: createMarkup(),
      email: createMarkup(),
      taxNumber: createMarkup(),
    });

    const { text } = await printDocument(browser, {
      formatId,
      documentNumber: createMarkup(),
      estimateNumber: createMarkup(),
      replacedNumber: createMarkup(),
      title: createMarkup(),
      siteAddress: createMarkup(),
      notes: createMarkup(),
      taxNote: createMarkup(),
      issuer: {
        ...createContact(),
        addressLines: [createMarkup()],
        taxLabel: createMarkup(),
        paymentInstructions: createMarkup(),
        legalFooter: createMarkup(),
      },
      client: { ...createContact(), company: createMarkup(), address: createMarkup() },
      lineItems: [buildLine({ description: createMarkup(), unit: createMarkup() })],
    });

    expectTexts(text, values);
  });
}

for (const [index, language] of LANGUAGES.entries()) {
  const formatId = FORMAT_IDS[index % FORMAT_IDS.length];
  const kind = DOCUMENT_KINDS[index % DOCUMENT_KINDS.length];

  test(`an ${kind} in ${language} prints that language's labels`, async ({ browser }) => {
    const labels = DOCUMENT_LABELS[language];

    const { text } = await printDocument(browser, { language, formatId, kind });

    expectTexts(text, [labels.description, labels.discount, labels.subtotal]);
  });
}

test('acceptance check 12: an estimate in French has French labels and numbers', async ({ browser }) => {
  const { text } = await printDocument(browser, {
    kind: 'estimate',
    language: 'fr',
    currency: 'EUR',
    issuer: { country: 'FR' },
  });

  expectTexts(text, [
    'Devis',
    'Désignation',
    'Valable jusqu’au 1er avr. 2027',
    '42,5',
    'Total TTC 1 269,54 €',
    'Bon pour accord',
  ]);
  expect(text).not.toMatch(/Estimate|Subtotal|1,269\.54/);
});

test('one document prints several scripts', async ({ browser }) => {
  const descriptions = ['Żółć İşçilik', 'Sửa ống nước', '床板張替え', '배관 교체', '更换管道', 'งานทาสี', 'Ремонт'];

  const { text } = await printDocument(browser, {
    lineItems: descriptions.map((description) => buildLine({ description })),
  });

  expectTexts(text, descriptions);
});

test('an ampersand, quotes and angle brackets print literally', async ({ browser }) => {
  const { text } = await printDocument(browser, {
    client: { name: "L'Atelier A & B" },
    lineItems: [buildLine({ description: 'Pipe <20 mm, 1/2" <b>' })],
  });

  expectTexts(text, ["L'Atelier A & B", 'Pipe <20 mm, 1/2" <b>']);
});

test('line breaks in a description print as lines', async ({ browser }) => {
  const lines = ['Remove old tap', 'Fit new tap', 'Test for leaks'];

  const { pages } = await printDocument(browser, { lineItems: [buildLine({ description: lines.join('\n') })] });

  const baselines = lines.map((line) => pages[0].runs.find((run) => run.text === line)!.baseline);
  expect(baselines[0]).toBeGreaterThan(baselines[1]);
  expect(baselines[1]).toBeGreaterThan(baselines[2]);
});

test('a three-decimal tax rate prints in full', async ({ browser }) => {
  const { text } = await printDocument(browser, { lineItems: [buildLine({ unitPrice: '100', taxRate: '8.875' })] });

  expectTexts(text, ['Tax 8.875% $8.88', 'Total $108.88']);
});

test('a four-decimal unit price prints in full', async ({ browser }) => {
  const line = buildLine({ quantity: '250', unit: 'm', unitPrice: '0.4375', taxRate: '20' });

  const { text } = await printDocument(browser, { currency: 'EUR', lineItems: [line] });

  expectTexts(text, ['250 m €0.4375 €109.38', '€21.88', 'Total €131.26']);
});

test('yen amounts print without decimals', async ({ browser }) => {
  const lineItems = [
    buildLine({ quantity: '3', unitPrice: '105', taxRate: '10' }),
    buildLine({ unitPrice: '540', taxRate: '8' }),
  ];

  const { text } = await printDocument(browser, { currency: 'JPY', lineItems });

  expectTexts(text, ['Subtotal ¥855', 'Tax 10% on ¥315 ¥32', 'Tax 8% on ¥540 ¥43', 'Total ¥930']);
  expect(text).not.toMatch(/¥\d+\./);
});

test('a full discount prints zero without a minus sign', async ({ browser }) => {
  const line = buildLine({
    quantity: '1.5',
    unitPrice: '33.33',
    discountType: 'percent',
    discountValue: '100',
    taxRate: '20',
  });

  const { text } = await printDocument(browser, { currency: 'EUR', lineItems: [line] });

  expectTexts(text, ['100% €0.00', 'Subtotal €0.00', 'Tax 20% €0.00', 'Total €0.00']);
});
