import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TONES } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { useBackupStatus, useRecordCounts } from '@/hooks/useBackupStatus';

import { RecordCountRow } from './RecordCountRow';

export function BackupStatusCard(): ReactNode {
  const { t, formatter } = useLocalization();
  const { lastBackupDate, isReminderDue } = useBackupStatus();
  const counts = useRecordCounts();
  const isProtected = lastBackupDate !== null && !isReminderDue;
  const { className, color } = TONES[isProtected ? 'success' : 'warning'];
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <View className={`h-12 w-12 items-center justify-center rounded-field ${className}`}>
            <Icon name={isProtected ? 'shield-checkmark' : 'shield-half'} size={26} color={color} />
          </View>
          <View accessible className="flex-1">
            <Text size="label" color="textMuted">
              {t('backup.status.last')}
            </Text>
            <Text size="title" weight="bold">
              {lastBackupDate ? formatter.formatDate(lastBackupDate) : t('backup.status.never')}
            </Text>
          </View>
        </View>
        {isReminderDue && (
          <Text size="detail" weight="semibold" color="warning">
            {t('backup.reminder')}
          </Text>
        )}
        <Text size="detail" color="textMuted">
          {t('backup.status.body')}
        </Text>
      </View>
      <RecordCountRow label={t('backup.restore.onPhone')} counts={counts} />
    </RowGroup>
  );
}
