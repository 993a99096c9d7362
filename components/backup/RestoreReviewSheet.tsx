import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ButtonPair } from '@/components/ui/ButtonPair';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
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
    <Sheet
      title={t('backup.restore.reviewTitle')}
      footer={
        <ButtonPair
          primary={{ label: t('backup.restore.continue'), onPress: onContinue }}
          secondary={{ label: t('common.cancel'), onPress: onCancel }}
        />
      }
      onClose={onCancel}
    >
      <Text color="textMuted">{t(summary.replacedCounts ? 'backup.restore.replaces' : 'backup.restore.brings')}</Text>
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
    </Sheet>
  );
}
