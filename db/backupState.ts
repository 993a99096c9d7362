import { gt, min } from 'drizzle-orm';

import { shouldRemindOfBackup } from '@/domain/backupReminder';
import { toTimestamp } from '@/domain/calendarDate';
import type { Timestamp } from '@/domain/primitives';

import type { Database } from './database';
import { backupState, invoiceRegister, SINGLETON_ID } from './schema';

interface BackupStatus {
  lastBackupAt: Timestamp | null;
  isReminderDue: boolean;
}

export function getBackupStatus(database: Database, now: Date): BackupStatus {
  const { lastBackupAt = null, reminderDismissedAt = null } = database.select().from(backupState).get() ?? {};
  const oldestUnsaved = database
    .select({ createdAt: min(invoiceRegister.createdAt) })
    .from(invoiceRegister)
    .where(gt(invoiceRegister.createdAt, lastBackupAt ?? ''))
    .get();
  return {
    lastBackupAt,
    isReminderDue: shouldRemindOfBackup(oldestUnsaved?.createdAt ?? null, reminderDismissedAt, now),
  };
}

function updateBackupState(database: Database, changes: Partial<typeof backupState.$inferInsert>): void {
  database
    .insert(backupState)
    .values({ ...changes, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: backupState.id, set: changes })
    .run();
}

/** Call this once the user confirms saving the backup that was made at `createdAt`. */
export function recordBackup(database: Database, createdAt: Date): void {
  updateBackupState(database, { lastBackupAt: toTimestamp(createdAt) });
}

export function dismissBackupReminder(database: Database, now: Date): void {
  updateBackupState(database, { reminderDismissedAt: toTimestamp(now) });
}
