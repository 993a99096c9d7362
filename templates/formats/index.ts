import type { FormatId } from '@/domain/formats';

import type { DocumentFormat } from '../theme';
import { INTL_CLASSIC } from './intlClassic';
import { INTL_COMPACT } from './intlCompact';
import { INTL_MODERN } from './intlModern';
import { JP_MITSUMORI_SEIKYU } from './jpMitsumoriSeikyu';
import { JP_QUALIFIED_INVOICE } from './jpQualifiedInvoice';
import { JP_SIMPLE } from './jpSimple';

export const FORMATS: Record<FormatId, DocumentFormat> = {
  intl_classic: INTL_CLASSIC,
  intl_modern: INTL_MODERN,
  intl_compact: INTL_COMPACT,
  jp_mitsumori_seikyu: JP_MITSUMORI_SEIKYU,
  jp_qualified_invoice: JP_QUALIFIED_INVOICE,
  jp_simple: JP_SIMPLE,
};
