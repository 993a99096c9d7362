import type { DocumentKind } from '@/domain/document';
import type { Language } from '@/domain/languages';

import { de } from './de';
import { type DocumentLabels, en } from './en';
import { es } from './es';
import { fr } from './fr';
import { id } from './id';
import { it } from './it';
import { ja } from './ja';
import { ko } from './ko';
import { nl } from './nl';
import { pl } from './pl';
import { ptBR } from './pt-BR';
import { th } from './th';
import { tr } from './tr';
import { vi } from './vi';
import { zhHans } from './zh-Hans';
import { zhHant } from './zh-Hant';

export type { DocumentLabels };

export const DOCUMENT_LABELS: Record<Language, DocumentLabels> = {
  en,
  ja,
  fr,
  es,
  de,
  it,
  'pt-BR': ptBR,
  nl,
  pl,
  tr,
  ko,
  'zh-Hans': zhHans,
  'zh-Hant': zhHant,
  id,
  vi,
  th,
};

/** Returns the plain word for "Estimate" or "Invoice" in `language`. */
export function getDocumentKindName(kind: DocumentKind, language: Language): string {
  return DOCUMENT_LABELS[language][kind];
}
