import initSqlJs from 'sql.js';

import { openDatabase } from '@/db/database';
import { createSqlJsClient } from '@/dev/sqlJsClient';

/**
 * Opens a migrated in-memory database. `failWriteAt(n)` makes the nth write from now throw, once.
 * `restart()` opens a copy of the database file, as the app does after its process is killed.
 */
export async function openTestDatabase(bytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const sqlite = new Database(bytes);
  const client = createSqlJsClient(sqlite);
  let remainingWriteCount = Infinity;
  let queryCount = 0;

  function prepareSync(source: string) {
    queryCount += 1;
    if (/^(insert|update|delete)/i.test(source) && --remainingWriteCount === 0) throw new Error('disk I/O error');
    return client.prepareSync(source);
  }

  return {
    database: await openDatabase({ ...client, prepareSync }),
    sqlite,
    failWriteAt: (writeNumber: number) => void (remainingWriteCount = writeNumber),
    countQueries(task: () => unknown) {
      queryCount = 0;
      task();
      return queryCount;
    },
    restart: async () => (await openTestDatabase(sqlite.export())).database,
    /** Returns every row of every table, as JSON. */
    dumpTables() {
      const [{ values: tables }] = sqlite.exec("select name from sqlite_master where type = 'table'");
      return JSON.stringify(sqlite.exec(tables.map(([name]) => `select * from "${name}";`).join('')));
    },
  };
}
