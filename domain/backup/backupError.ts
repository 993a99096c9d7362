export const MAX_BACKUP_MEBIBYTES = 100;

/** Each code is a key of the `backup.refusals` messages. */
type BackupErrorCode = 'tooLarge' | 'unreadable' | 'empty' | 'foreign' | 'truncated' | 'newerVersion' | 'damaged';

/** A file that cannot be restored. `location` is the path of the value at fault, such as `jobs.12.currency`. */
export class BackupError extends Error {
  readonly code: BackupErrorCode;
  readonly location: string;

  constructor(code: BackupErrorCode, location = '', options?: ErrorOptions) {
    super(`backup refused with code "${code}" at location "${location}"`, options);
    this.name = 'BackupError';
    this.code = code;
    this.location = location;
  }
}

export function assertBackupSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_MEBIBYTES * 1024 * 1024) throw new BackupError('tooLarge');
}
