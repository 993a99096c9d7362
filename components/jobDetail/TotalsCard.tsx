import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobDetail } from '@/db/jobDetail';
import type { DecimalString } from '@/domain/primitives';
import { useTaxLabel } from '@/hooks/useTaxLabel';

import { DepositSheet } from './DepositSheet';
import { FigureRow } from './FigureRow';

export function TotalsCard({ detail }: { detail: JobDetail }): ReactNode {
  const { t, formatter } = useLocalization();
  const getTaxLabel = useTaxLabel();
  const [isEditingDeposit, setIsEditingDeposit] = useState(false);
  const { job, totals } = detail;
  const formatMoney = (amount: DecimalString): string => formatter.formatMoney(amount, job.currency);

  return (
    <>
      <RowGroup>
        <View className="py-2.5">
          <FigureRow label={t('job.totals.subtotal')} value={formatMoney(totals.subtotal)} isCompact />
          {totals.taxGroups.map(({ taxRate, tax }) => (
            <FigureRow key={taxRate} label={getTaxLabel(taxRate)} value={formatMoney(tax)} isCompact />
          ))}
          <FigureRow label={t('job.totals.total')} value={formatMoney(totals.total)} isCompact isEmphasized />
        </View>
        {job.depositAmount !== null && (
          <View className="py-2.5">
            <FigureRow label={t('job.totals.deposit')} value={formatMoney(job.depositAmount)} isCompact />
            <FigureRow
              label={t(job.status === 'paid' ? 'job.totals.balancePaid' : 'job.totals.balanceDue')}
              value={formatMoney(detail.balanceDue)}
              isCompact
            />
          </View>
        )}
        {detail.allowedActions.includes('edit') && (
          <Row
            icon="wallet-outline"
            title={t(job.depositAmount === null ? 'job.deposit.add' : 'job.deposit.change')}
            hasChevron
            onPress={() => setIsEditingDeposit(true)}
          />
        )}
      </RowGroup>
      {isEditingDeposit && <DepositSheet detail={detail} onClose={() => setIsEditingDeposit(false)} />}
    </>
  );
}
