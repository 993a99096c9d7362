import type { DocumentPreview, DocumentTarget } from '@/db/preview';
import { answerShareQuestion, prepareShare, recordShare, type RecordedShare } from '@/db/sharing';
import { createFileName } from '@/domain/fileName';
import type { Language } from '@/domain/languages';
import { getPaperSize } from '@/domain/paper';
import { getDocumentKindName } from '@/locales/documents';
import { renderDocument } from '@/templates/renderDocument';

import type { Account } from './account';
import { loadDocumentImages } from './documentImages';
import { createPdfPath, deletePdf } from './jobFiles';
import { TIMED_OUT, waitWithTimeout } from './timeout';

export const PRINT_TIMEOUT_MS = 30_000;
/** Long enough for the share sheet to cover the screen, or to refuse to open. */
export const SHARE_SHEET_TIMEOUT_MS = 1500;

/** A share that failed on the phone's side. The job's status is unchanged. */
export class ShareError extends Error {
  readonly code: 'pdfFailed' | 'shareSheetFailed';

  constructor(code: ShareError['code'], cause: unknown) {
    super(`sharing failed with code "${code}"`, { cause });
    this.name = 'ShareError';
    this.code = code;
  }
}

function createPdfName({ snapshot, language }: DocumentPreview): string {
  const { kind, documentNumber, client } = snapshot;
  // The client may hold several revisions, which need names of their own.
  const number =
    kind === 'estimate' && snapshot.revision > 1 ? `${documentNumber}-${snapshot.revision}` : documentNumber;
  return createFileName([getDocumentKindName(kind, language), number, client.company || client.name], 'pdf');
}

async function printDocument({ adapters }: Account, document: DocumentPreview, outputPath: string): Promise<void> {
  try {
    const { images } = await loadDocumentImages(adapters.files, document.imagePaths);
    const html = renderDocument({ ...document, images });
    const paperSize = getPaperSize(document.snapshot.issuer.country);
    const outcome = await waitWithTimeout(adapters.printer.printPdf({ html, paperSize, outputPath }), PRINT_TIMEOUT_MS);
    if (outcome === TIMED_OUT) throw new Error(`printPdf did not settle within ${PRINT_TIMEOUT_MS} ms`);
  } catch (error) {
    throw new ShareError('pdfFailed', error);
  }
}

/**
 * Prints the document afresh, keeps the PDF, and opens the share sheet on it. "Did you send it?" is then pending.
 * It resolves when the sheet closes or has been open for a moment, because the sheet's promise may never settle.
 */
export async function shareDocument(
  account: Account,
  target: DocumentTarget,
  appLanguage: Language,
  now: Date,
): Promise<void> {
  const { database, adapters } = account;
  const document = prepareShare(database, target, appLanguage, now);
  const fileName = createPdfName(document);
  const path = createPdfPath(account, document.jobId, fileName);

  let share: RecordedShare;
  try {
    await printDocument(account, document, path);
    share = recordShare(database, document, path, now);
  } catch (error) {
    await deletePdf(account, path);
    throw error;
  }
  if (share.replacedPdfPath) await deletePdf(account, share.replacedPdfPath);

  try {
    const closing = adapters.shareSheet.shareFile({ path, mimeType: 'application/pdf', dialogTitle: fileName });
    await waitWithTimeout(closing, SHARE_SHEET_TIMEOUT_MS);
  } catch (error) {
    answerShareQuestion(database, share.documentId, false, now);
    throw new ShareError('shareSheetFailed', error);
  }
}
