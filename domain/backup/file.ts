import { z } from 'zod';

import { type ProgressListener, runInBatches } from '../batches';
import { BackupError } from './backupError';
import { createJobChecker } from './consistency';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, type BackupJob, backupJobSchema, backupSchema } from './schema';

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.unknown().optional() });
const NON_ASCII_CHARACTERS = /[\u007f-\uffff]/g;

/** Escapes all but ASCII, so that the file reads the same after an editor saves it in a legacy code page. */
function stringifyAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    NON_ASCII_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function serializeJob(job: BackupJob): string {
  return stringifyAsAscii(job);
}

/** Returns the file's text, with one job a line. It is ASCII, so its length is its size in bytes. */
export function serializeBackup(
  content: Omit<Backup, 'format' | 'version' | 'jobs'>,
  serializedJobs: string[],
): string {
  const header = stringifyAsAscii({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...content });
  return `${header.slice(0, -1)},"jobs":[\n${serializedJobs.join(',\n')}\n]}\n`;
}

function parseJson(fileText: string): unknown {
  // `trim` also removes a byte order mark.
  const json = fileText.trim();
  if (json === '') throw new BackupError('empty');
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new BackupError(json.includes(`"${BACKUP_FORMAT}"`) ? 'truncated' : 'foreign', '', { cause: error });
  }
}

function parseValue<Output>(schema: z.ZodType<Output>, value: unknown, parentPath: PropertyKey[]): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const location = [...parentPath, ...(result.error.issues[0]?.path ?? [])].join('.');
  throw new BackupError('damaged', location, { cause: result.error });
}

/** Validates the whole file. Rejects with a `BackupError` that names the cause. */
export async function parseBackup(fileText: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = parseJson(fileText);
  const header = headerSchema.safeParse(json).data;
  if (!header) throw new BackupError('foreign');
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) throw new BackupError('newerVersion');

  const content = parseValue(backupSchema, json, []);
  const findInvalidField = createJobChecker(content);
  const jobs: BackupJob[] = [];

  function addJob(value: unknown): void {
    const job = parseValue(backupJobSchema, value, ['jobs', jobs.length]);
    const invalidField = findInvalidField(job);
    if (invalidField) throw new BackupError('damaged', `jobs.${jobs.length}.${invalidField}`);
    jobs.push(job);
  }

  await runInBatches(content.jobs, (batch) => batch.forEach(addJob), onProgress);
  return { ...content, jobs };
}
