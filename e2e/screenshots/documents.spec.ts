import { mkdir, writeFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import {
  buildDocument,
  buildLargestOverrides,
  buildLines,
  type DocumentOverrides,
} from '@/__tests__/support/printableDocuments';
import { SAMPLE_IMAGES, SAMPLE_JOBS } from '@/__tests__/support/sampleDocuments';
import { FORMAT_IDS } from '@/domain/formats';

import { printDocument } from '../documents/printDocument';

const OUTPUT_DIRECTORY = 'output/screenshots/documents';
const LONG_LINE_COUNT = 45;

function buildLongInvoice(job: DocumentOverrides): DocumentOverrides {
  const { lineItems } = buildDocument(job).snapshot;
  return {
    ...job,
    lineItems: buildLines(LONG_LINE_COUNT, (index) => lineItems[index % lineItems.length]),
    images: SAMPLE_IMAGES,
  };
}

const SAMPLES: Record<string, DocumentOverrides> = {
  ...Object.fromEntries(
    Object.entries(SAMPLE_JOBS).flatMap(([language, job]) => [
      [`${language}-estimate`, { ...job, kind: 'estimate', revision: 2, images: SAMPLE_IMAGES }],
      [`${language}-invoice-long`, buildLongInvoice(job)],
    ]),
  ),
  'en-invoice-paid': { ...SAMPLE_JOBS.en, paidDate: '2027-03-20', replacedNumber: 'INV-0030' },
  'en-invoice-void': { ...SAMPLE_JOBS.en, isVoid: true, deposit: { amount: '200.00', balanceDue: '1069.54' } },
  'en-invoice-largest': {
    ...buildLargestOverrides('Remove the old fittings and make good. ', 6),
    images: SAMPLE_IMAGES,
  },
};

for (const formatId of FORMAT_IDS) {
  test(`sample PDFs of ${formatId}`, async ({ browser }) => {
    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    for (const [name, sample] of Object.entries(SAMPLES)) {
      const { pdf, pages, plannedPageCount } = await printDocument(browser, { ...sample, formatId });
      await writeFile(`${OUTPUT_DIRECTORY}/${formatId}-${name}.pdf`, pdf);
      expect(pages, name).toHaveLength(plannedPageCount);
    }
  });
}
