import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';
import { useToday } from '@/hooks/useToday';

/** The Settings row, with the date of the last backup. */
export function BackupRow(): ReactNode {
  const { t, formatter } = useLocalization();
  const { lastBackupDate } = useBackupStatus();
  const today = useToday();
  return (
    <Row
      icon="archive-outline"
      title={t('backup.title')}
      value={lastBackupDate ? formatter.formatShortDate(lastBackupDate, today) : t('backup.status.never')}
      hasChevron
      onPress={() => router.push('/settings/backup')}
    />
  );
}
