import { useLocalization } from '@/context/LocalizationContext';
import { setDocumentFormat, setDocumentLanguage } from '@/db/documentStyle';
import { updateInvoiceDates } from '@/db/invoices';
import type { DocumentTarget } from '@/db/preview';
import type { FormatId } from '@/domain/formats';
import type { InvoiceDates } from '@/domain/forms/invoice';
import type { Language } from '@/domain/languages';
import { shareDocument, ShareError } from '@/services/documentSharing';

import { useAccountAction, type ActionResult } from './useAccountAction';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';

export interface DocumentActions {
  /** True while the PDF is being made. */
  isSharing: boolean;
  share(): Promise<ActionResult<void>>;
  setFormat(formatId: FormatId): Promise<ActionResult<void>>;
  setLanguage(language: Language | null): Promise<ActionResult<void>>;
  setInvoiceDates(dates: InvoiceDates): Promise<ActionResult<void>>;
}

export function useDocumentActions(target: DocumentTarget): DocumentActions {
  const { t, language: appLanguage } = useLocalization();
  const { showError } = useToast();
  const runAction = useAccountAction();
  const sharing = useExclusiveAction();

  return {
    isSharing: sharing.isRunning,
    share: () =>
      sharing.runAction((account, now) => shareDocument(account, target, appLanguage, now), {
        onError: (error) => showError(error, error instanceof ShareError ? t(`preview.${error.code}`) : undefined),
      }),
    setFormat: (formatId) => runAction(({ database }, now) => setDocumentFormat(database, target, formatId, now)),
    setLanguage: (language) =>
      runAction(({ database }, now) => setDocumentLanguage(database, target, language, appLanguage, now)),
    setInvoiceDates: (dates) =>
      runAction(({ database }, now) => updateInvoiceDates(database, target.jobId, dates, now)),
  };
}
