export type StorageFault = 'diskFull' | 'newerDatabase' | 'unknown';

// The wordings of SQLite, of Android and POSIX, and of iOS.
const DISK_FULL_MESSAGE = /disk is full|SQLITE_FULL|ENOSPC|no space left|enough space|out of space|Code=640\b/i;

/** The database has a migration that this release lacks, so this release must not write to it. */
export class NewerDatabaseError extends Error {
  constructor(appliedAt: number, latestKnownAt: number) {
    super(`the database's latest migration ${appliedAt} is later than the latest known one, ${latestKnownAt}`);
    this.name = 'NewerDatabaseError';
  }
}

/** True when `error`, or an error that caused it, reports that the phone has no storage left. */
export function isDiskFullError(error: unknown): boolean {
  return error instanceof Error && (DISK_FULL_MESSAGE.test(error.message) || isDiskFullError(error.cause));
}

export function getStorageFault(error: unknown): StorageFault {
  if (error instanceof NewerDatabaseError) return 'newerDatabase';
  return isDiskFullError(error) ? 'diskFull' : 'unknown';
}
