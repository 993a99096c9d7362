import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PAPER_DIMENSIONS } from '@/domain/paper';

import type { Printer, ShareRequest, ShareSheet } from '../documents';
import { moveToDocuments, resolveFile } from './files';

const UNIFORM_TYPE_IDENTIFIERS: Record<ShareRequest['mimeType'], string> = {
  'application/pdf': 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
};

export const devicePrinter: Printer = {
  async printPdf({ html, paperSize, outputPath }) {
    // The templates pad their own pages, so there are no margins. Without `textZoom`, Android applies the system font size.
    const { uri } = await printToFileAsync({ html, ...PAPER_DIMENSIONS[paperSize], textZoom: 100 });
    await moveToDocuments(new File(uri), outputPath);
  },
};

export const deviceShareSheet: ShareSheet = {
  shareFile: async ({ path, mimeType, dialogTitle }) =>
    shareAsync(resolveFile(path).uri, { mimeType, dialogTitle, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
};
