import { useLocalization } from '@/context/LocalizationContext';
import { countRegisterEntries } from '@/db/invoiceRegister';
import type { DateRange } from '@/domain/period';
import { writeInvoiceCsv } from '@/services/invoiceCsv';

import { useDatabaseQuery } from './useDatabaseQuery';
import { type LongActionState, useLongAction } from './useLongAction';
import { useShareFile } from './useShareFile';
import { useToast } from './useToast';

interface InvoiceExport extends LongActionState {
  invoiceCount: number;
  exportInvoices(): Promise<void>;
}

export function useInvoiceExport(range: DateRange): InvoiceExport {
  const { t } = useLocalization();
  const { showError } = useToast();
  const { runLongAction, ...state } = useLongAction();
  const shareFile = useShareFile();
  return {
    ...state,
    invoiceCount: useDatabaseQuery(['registerCount', range], (database) => countRegisterEntries(database, range)),
    async exportInvoices() {
      const request = await runLongAction(
        (account, _now, onProgress) => writeInvoiceCsv(account, range, t, onProgress),
        (error) => showError(error, t('backup.csv.failed')),
      );
      if (request) await shareFile(request);
    },
  };
}
