import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import { useBackupStatus } from '@/hooks/useBackupStatus';

export function BackupReminder(): ReactNode {
  const { t } = useLocalization();
  const { isReminderDue, dismissReminder } = useBackupStatus();
  if (!isReminderDue) return null;
  return (
    <Banner
      tone="neutral"
      icon="archive-outline"
      text={t('backup.reminder')}
      action={{ label: t('backup.create.action'), onPress: () => router.push('/settings/backup') }}
      onDismiss={dismissReminder}
    />
  );
}
