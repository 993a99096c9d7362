import { countRecords, type RecordCounts } from '@/db/backup';
import { dismissBackupReminder, getBackupStatus } from '@/db/backupState';
import { getTimestampDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/primitives';

import { useAccountAction } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';

interface BackupStatusValue {
  lastBackupDate: CalendarDate | null;
  isReminderDue: boolean;
  dismissReminder(): void;
}

export function useBackupStatus(): BackupStatusValue {
  const runAction = useAccountAction();
  const status = useDatabaseQuery(['backupStatus'], (database, now) => {
    const { lastBackupAt, isReminderDue } = getBackupStatus(database, now);
    return { lastBackupDate: lastBackupAt && getTimestampDate(lastBackupAt, now), isReminderDue };
  });
  return {
    ...status,
    dismissReminder: () => void runAction(({ database }, now) => dismissBackupReminder(database, now)),
  };
}

export function useRecordCounts(): RecordCounts {
  return useDatabaseQuery(['recordCounts'], countRecords);
}
