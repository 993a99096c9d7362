import type { DocumentSnapshot } from '@/domain/document';
import type { Translate } from '@/locales/translator';

/** `Invoice INV-0031`, or `Estimate` before the number is reserved. */
export function getDocumentTitle(t: Translate, document: Pick<DocumentSnapshot, 'kind' | 'documentNumber'>): string {
  const { kind, documentNumber } = document;
  if (documentNumber === null) return t('job.documents.unnumberedEstimate');
  return t(`job.documents.${kind}`, { number: documentNumber });
}
