import { useState, type ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { DateField } from '@/components/ui/DateField';
import { useLocalization } from '@/context/LocalizationContext';
import type { Money } from '@/domain/money';
import { useJobActions } from '@/hooks/useJobActions';
import { useToday } from '@/hooks/useToday';

import { FigureRow } from './FigureRow';

interface MarkPaidSheetProps extends Money {
  jobId: string;
  onClose(): void;
}

export function MarkPaidSheet({ jobId, amount, currency, onClose }: MarkPaidSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { markPaid } = useJobActions(jobId);
  const today = useToday();
  const [paidDate, setPaidDate] = useState(today);
  return (
    <ConfirmSheet
      title={t('job.markPaid.title')}
      body={t('job.markPaid.body')}
      confirmLabel={t('job.markPaid.confirm')}
      onConfirm={() => void markPaid(paidDate).then(({ ok }) => ok && onClose())}
      onCancel={onClose}
    >
      <Card>
        <FigureRow label={t('job.markPaid.amount')} value={formatter.formatMoney(amount, currency)} isEmphasized />
      </Card>
      <DateField label={t('job.markPaid.date')} value={paidDate} maximumDate={today} onChange={setPaidDate} />
    </ConfirmSheet>
  );
}
