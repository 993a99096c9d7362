import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { RowGroup } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/context/LocalizationContext';
import type { RestoreCandidate } from '@/hooks/useRestore';

import { RecordCountRow } from './RecordCountRow';

interface RestoreReviewSheetProps {
  candidate: RestoreCandidate;
  onContinue(): void;
  onCancel(): void;
}

/** Shows what the backup holds, what it replaces, and what happens to invoices that differ on this phone. */
export function RestoreReviewSheet({ candidate, onContinue, onCancel }: RestoreReviewSheetProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { backup, backupDate, summary } = candidate;
  const notices = [
    { key: 'keptJobs', tone: 'info', count: summary.keptJobCount },
    { key: 'localOnly', tone: 'warning', count: summary.orphanedInvoiceCount },
    { key: 'sharedNumbers', tone: 'warning', count: summary.sharedNumberCount },
    { key: 'updated', tone: 'info', count: summary.updatedInvoiceCount },
  ] as const;
  return (
    <ConfirmSheet
      title={t('backup.restore.reviewTitle')}
      body={t(summary.replacedCounts ? 'backup.restore.replaces' : 'backup.restore.brings')}
      confirmLabel={t('backup.restore.continue')}
      onConfirm={onContinue}
      onCancel={onCancel}
    >
      {notices.map(
        ({ key, tone, count }) =>
          count > 0 && <Banner key={key} tone={tone} text={t(`backup.restore.${key}`, { count })} />,
      )}
      <RowGroup>
        <Row
          leading={<Tile icon="archive" />}
          title={backup.profile.name}
          subtitle={t('backup.restore.madeOn', { date: formatter.formatDate(backupDate) })}
          isEmphasized
        />
        <RecordCountRow label={t('backup.restore.inBackup')} counts={summary.restoredCounts} />
        {summary.replacedCounts && (
          <RecordCountRow label={t('backup.restore.onPhone')} counts={summary.replacedCounts} />
        )}
      </RowGroup>
    </ConfirmSheet>
  );
}
