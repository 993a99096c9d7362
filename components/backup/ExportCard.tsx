import { useState, type ReactNode } from 'react';

import { PeriodPicker, type PeriodSelection } from '@/components/dashboard/PeriodPicker';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { getPeriod, shiftPeriod } from '@/domain/period';
import { useInvoiceExport } from '@/hooks/useInvoiceExport';
import { useToday } from '@/hooks/useToday';

import { ProgressSheet } from './ProgressSheet';

export function ExportCard(): ReactNode {
  const { t } = useLocalization();
  const [selection, setSelection] = useState<PeriodSelection>({ unit: 'year', offset: 0 });
  const period = shiftPeriod(getPeriod(selection.unit, useToday()), selection.offset);
  const { invoiceCount, isRunning, progress, exportInvoices } = useInvoiceExport(period);
  return (
    <>
      <Card className="gap-3 p-4">
        <PeriodPicker selection={selection} period={period} onChange={setSelection} />
        <Text size="detail" color="textMuted" className="text-center">
          {invoiceCount === 0 ? t('backup.csv.empty') : t('backup.csv.count', { count: invoiceCount })}
        </Text>
        <Button
          label={t('backup.csv.action')}
          icon="grid-outline"
          variant="secondary"
          isBusy={isRunning}
          isDisabled={invoiceCount === 0}
          onPress={() => void exportInvoices()}
        />
      </Card>
      <ProgressSheet title={t('backup.csv.progress')} progress={progress} />
    </>
  );
}
