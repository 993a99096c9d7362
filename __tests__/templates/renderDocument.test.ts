import { FORMAT_IDS } from '@/domain/formats';
import { renderDocument } from '@/templates/renderDocument';

import { buildDocument, buildLine, buildLines, type DocumentOverrides } from '../support/printableDocuments';
import { SAMPLE_IMAGES, SAMPLE_JOBS } from '../support/sampleDocuments';

/** Returns the text of each page, with a space between its paragraphs. */
function renderPageTexts(overrides: DocumentOverrides) {
  const [, ...pages] = renderDocument(buildDocument(overrides)).split('<section class="sheet">');
  return pages.map((page) => page.replace(/(<[^>]*>)+/g, ' '));
}

function renderText(overrides: DocumentOverrides) {
  return renderPageTexts(overrides).join('');
}

describe.each(FORMAT_IDS)('%s', (formatId) => {
  const deposit = { amount: '200.00', balanceDue: '1069.54' };

  test('an estimate without a number prints "Draft"', () => {
    expect(renderText({ formatId, kind: 'estimate', documentNumber: null })).toContain('Draft · Page 1 of 1');
  });

  test('an estimate prints its revision from the second on', () => {
    expect(renderText({ formatId, kind: 'estimate', revision: 1 })).not.toContain('rev.');
    expect(renderText({ formatId, kind: 'estimate', revision: 2 })).toContain('EST-0042 rev. 2');
  });

  test('an estimate has an acceptance line only in an international format', () => {
    expect(renderText({ formatId, kind: 'estimate' }).includes('Accepted by')).toBe(formatId.startsWith('intl'));
  });

  test('an estimate has no payment instructions', () => {
    expect(renderText({ formatId, kind: 'estimate' })).not.toContain('Example Bank');
  });

  test('a voided invoice says so on every page', () => {
    const pages = renderPageTexts({ formatId, isVoid: true, lineItems: buildLines(60) });

    expect(pages.length).toBeGreaterThan(1);
    for (const page of pages) expect(page).toContain(' Void ');
  });

  test('a paid invoice prints its paid date in place of the payment instructions', () => {
    const text = renderText({ formatId, paidDate: '2027-03-20' });

    expect(text).toContain('Paid in full on Mar 20, 2027');
    expect(text).not.toContain('Example Bank');
  });

  test('a deposit prints under the unchanged total, followed by the balance', () => {
    expect(renderText({ formatId, deposit })).toMatch(
      /Total \$1,269.54 Deposit received −\$?200.00 Balance due \$1,069.54/,
    );
  });

  test('a paid invoice with a deposit has no balance due', () => {
    expect(renderText({ formatId, deposit, paidDate: '2027-03-20' })).not.toContain('Balance due');
  });

  test('a replacement names the invoice that it replaces', () => {
    expect(renderText({ formatId, replacedNumber: 'INV-0030' })).toContain('Replaces INV-0030');
  });

  test('with several tax rates, each line shows its rate and each rate its net and tax', () => {
    const lineItems = [buildLine({ unitPrice: '190', taxRate: '20' }), buildLine({ unitPrice: '102', taxRate: '10' })];

    const text = renderText({ formatId, lineItems });

    expect(text).toMatch(/190.00 20% \$?190.00 .* \$?102.00 10% \$?102.00/);
    expect(text).toMatch(/20% (on )?\$?190.00 \$?38.00 (Tax )?10% (on )?\$?102.00 \$?10.20/);
  });

  test('empty columns and sections are left out', () => {
    const text = renderText({
      formatId,
      lineItems: buildLines(1),
      siteAddress: null,
      estimateNumber: null,
      client: { name: '', address: null },
      issuer: { taxNumber: null, paymentInstructions: null },
    });

    expect(text).toContain('Description Qty Unit price Amount');
    expect(text).not.toMatch(/Bill to|Site|Estimate no|Replaces|Tax number|Notes|How to pay|null|undefined/);
  });

  test.each(['estimate', 'invoice'] as const)('an %s has a slot for each image', (kind) => {
    const html = renderDocument(buildDocument({ formatId, kind, images: SAMPLE_IMAGES }));

    for (const dataUri of Object.values(SAMPLE_IMAGES)) expect(html.split(dataUri)).toHaveLength(2);
  });

  test('the totals share a page with the last line, whatever the number of lines', () => {
    for (let lineCount = 10; lineCount <= 45; lineCount++) {
      const lineItems = buildLines(lineCount);

      const totalsPage = renderPageTexts({ formatId, lineItems }).find((page) => page.includes('Subtotal'));

      expect(totalsPage).toContain(lineItems.at(-1)!.description);
    }
  });
});

describe('in Australia', () => {
  const issuer = { country: 'AU' };

  test('an invoice that charges tax is a "Tax Invoice" with an ABN', () => {
    expect(renderText({ issuer })).toMatch(/Tax Invoice .* ABN 00-0000000/s);
  });

  test('an invoice in another language keeps the English title beside its own', () => {
    expect(renderText({ issuer, language: 'fr' })).toContain('Facture / Tax Invoice');
  });

  test('an invoice without tax is a plain invoice', () => {
    expect(renderText({ issuer, lineItems: [buildLine({ taxRate: '0' })] })).not.toContain('Tax Invoice');
  });
});

describe('in Japanese', () => {
  const job = { ...SAMPLE_JOBS.ja, formatId: 'jp_qualified_invoice' } as const;

  test.each([
    ['a company', { name: '', company: '見本商店' }, ' 見本商店　御中 '],
    ['a person', { name: '見本太郎', company: null }, ' 見本太郎　様 '],
    ['a person at a company', { name: '見本太郎', company: '見本商店' }, ' 見本商店\n見本太郎　様 '],
    ['a company typed as the name', { name: '見本株式会社', company: null }, ' 見本株式会社　御中 '],
    ['a name typed with its honorific', { name: '見本様', company: null }, ' 見本様 '],
  ])('%s gets one honorific', (_case, client, expectedAddressee) => {
    expect(renderText({ ...job, client })).toContain(expectedAddressee);
  });

  test('only reduced-rate lines are marked, and the mark has a legend', () => {
    const lineItems = ['10', '8', '0'].map((taxRate) => buildLine({ description: `税率${taxRate}`, taxRate }));

    expect(renderText({ ...job, lineItems }).match(/\S* ※\S*/g)).toEqual(['税率8 ※', '0 ※は軽減税率（8%）対象']);
  });

  test('a discount amount is marked as a reduction', () => {
    const line = buildLine({ unitPrice: '5000', discountType: 'amount', discountValue: '1000' });

    expect(renderText({ ...job, lineItems: [line] })).toContain('▲1,000');
  });

  test('a qualified invoice has the six required entries', () => {
    const text = renderText(job);

    expect(text).toMatch(/株式会社青葉工務店.*登録番号 T1234567890123/s);
    expect(text).toContain('取引年月日 2027年3月4日');
    expect(text).toContain('飲料 ※');
    expect(text).toContain('10%対象 232,400 23,240 8%対象 3,000 240');
    expect(text).toContain('北浜商店株式会社　御中');
  });
});

test('an 8% rate outside Japan is not marked as reduced', () => {
  expect(renderText({ formatId: 'jp_simple' })).not.toContain('※');
});

test('an image address cannot end its attribute', () => {
  expect(renderDocument(buildDocument({ images: { logo: '" onerror="x' } }))).toContain('src="&quot; onerror=&quot;x"');
});

test('the root element names the document’s language', () => {
  expect(renderDocument(buildDocument({ language: 'zh-Hant' }))).toContain('<html lang="zh-Hant">');
});

test.each([
  ['812 345 678 00019', '· SIRET 812 345 678 00019'],
  ['812345678', '· SIREN 812345678'],
  ['FR32812345678', '· N° de TVA FR32812345678'],
  ['SIRET 81234567800019', '· SIRET 81234567800019'],
])('the French number %s prints as "%s"', (taxNumber, expected) => {
  expect(renderText({ issuer: { country: 'FR', taxNumber }, language: 'fr' })).toContain(expected);
});
