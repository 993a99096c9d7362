import { sql } from 'drizzle-orm';

import { getBranding } from '@/db/branding';
import { saveProfile } from '@/db/profile';
import { summarizeRestore } from '@/db/restore';
import { createTestAdapters } from '@/dev/testAdapters';
import { ASSET_KINDS } from '@/domain/assets';
import { parseBackup } from '@/domain/backup/file';
import { openAccount } from '@/services/account';
import { createBackupText } from '@/services/backup';
import { restoreBackup } from '@/services/restore';

import { buildProfile, grantPro, NOW } from './factories';

/** Opens an account on a new in-memory phone. Without `hasProfile`, it is as on first run. */
export async function openPhone({ hasProfile = true, adapters = createTestAdapters() } = {}) {
  const account = { ...(await openAccount(adapters, { accountId: 'account-1' })), adapters };
  if (hasProfile) {
    grantPro(account.database);
    saveProfile(account.database, buildProfile(), NOW);
  }
  return account;
}

export function backUpPhone(account) {
  return createBackupText(account, NOW);
}

/** Restores `text`, and accepts the proposed numbers. */
export async function restoreText(account, text, now = NOW, source = 'file') {
  const backup = await parseBackup(text);
  const summary = summarizeRestore(account.database, backup, source);
  await restoreBackup(account, { backup, numbering: summary.numbering, source }, now);
  return summary;
}

/** The tables that a backup carries, with the columns that a restore does not reproduce. */
const OMITTED_COLUMNS = {
  profile: ['updated_at'],
  clients: [],
  jobs: [],
  line_items: ['id'],
  documents: ['pdf_path'],
  invoice_register: [],
  estimate_register: [],
};

/** Reads the tables directly, so that a column which the backup forgets shows as a difference. */
export function readTables(database) {
  return Object.fromEntries(
    Object.entries(OMITTED_COLUMNS).map(([table, omittedColumns]) => {
      const order = table === 'line_items' ? 'job_id, position' : table === 'invoice_register' ? '1, 2' : '1';
      const rows = database.all(sql.raw(`select * from ${table} order by ${order}`)).map((row) =>
        Object.fromEntries(
          Object.entries(row)
            .filter(([column]) => !omittedColumns.includes(column))
            .map(([column, value]) => [
              column,
              ['snapshot', 'tax_groups'].includes(column) ? JSON.parse(value) : value,
            ]),
        ),
      );
      return [table, rows];
    }),
  );
}

/** Returns the toggles, with each image's content in place of its path. */
export async function readBranding({ database, adapters }) {
  const branding = { ...getBranding(database) };
  for (const kind of ASSET_KINDS) {
    const path = branding[`${kind}Path`];
    branding[`${kind}Path`] = path && (await adapters.files.readBase64(path));
  }
  return branding;
}

export function createPngBase64(content) {
  return Buffer.concat([Buffer.from('89504e470d0a1a0a', 'hex'), Buffer.from(content)]).toString('base64');
}
