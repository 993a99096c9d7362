import type { ReactNode } from 'react';

import { formatTerms } from '@/components/preview/formatTerms';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import type { InvoiceSnapshot } from '@/domain/document';
import { getInvoiceDates } from '@/domain/forms/invoice';
import { joinDetails } from '@/locales/formatting';

import { FigureRow } from './FigureRow';

interface CompleteSheetProps {
  /** The invoice that confirming issues. */
  invoice: InvoiceSnapshot;
  onConfirm(): void;
  onCancel(): void;
}

export function CompleteSheet({ invoice, ...handlers }: CompleteSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { currency, deposit } = invoice;
  const dueDate = formatter.formatShortDate(invoice.dueDate, invoice.issueDate);
  return (
    <ConfirmSheet
      title={t('job.complete.title')}
      body={t('job.complete.body', { count: invoice.lineItems.length })}
      confirmLabel={t('job.complete.confirm')}
      cancelLabel={t('job.complete.decline')}
      {...handlers}
    >
      <RowGroup>
        <FigureRow label={t('job.complete.invoice')} value={invoice.documentNumber} isNumeric={false} />
        <FigureRow
          label={t('job.complete.due')}
          value={joinDetails([dueDate, formatTerms(t, getInvoiceDates(invoice).paymentTermsDays)])}
        />
        <FigureRow
          label={t('job.totals.total')}
          value={formatter.formatMoney(invoice.totals.total, currency)}
          isEmphasized={!deposit}
        />
        {deposit && (
          <FigureRow
            label={t('job.totals.balanceDue')}
            value={formatter.formatMoney(deposit.balanceDue, currency)}
            isEmphasized
          />
        )}
      </RowGroup>
    </ConfirmSheet>
  );
}
