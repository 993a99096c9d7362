import { count, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import uuid from 'react-native-uuid';

import { toTimestamp } from '@/domain/calendarDate';
import { type ClientInput, clientSchema, toClientFormValues } from '@/domain/forms/client';
import { parseInput } from '@/domain/forms/fields';
import { type JobClient, toJobClient } from '@/domain/forms/job';
import { fromMinorUnits, type Money } from '@/domain/money';
import type { Timestamp } from '@/domain/primitives';
import { RuleError } from '@/domain/ruleError';
import { createSearchText } from '@/domain/search';

import { type Database, runTransaction } from './database';
import { getStoredAllowance } from './entitlement';
import { requireJob, updateJob } from './jobRecords';
import { clients, jobs } from './schema';
import { matchSearch, sumMinorUnits } from './sqlFragments';

const DEFAULT_PAGE_SIZE = 50;

export interface Client extends ClientInput {
  id: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface ClientSummary extends Client {
  jobCount: number;
  /** The balance due on unpaid invoices, one entry per currency. Empty when nothing is due. */
  amountsDue: Money[];
}

export interface ClientListPage {
  clients: ClientSummary[];
  /** The `offset` of the next page, or null on the last one. */
  nextOffset: number | null;
}

const { searchText: searchColumn, ...clientColumns } = getTableColumns(clients);

/** Returns every client, in no particular order. */
export function listAllClients(database: Database): Client[] {
  return database.select(clientColumns).from(clients).all();
}

export function toClientRow(client: Client): typeof clients.$inferSelect {
  const phoneDigits = client.phone?.replace(/\D/g, '') ?? null;
  const fields = [client.name, client.company, client.email, client.phone, phoneDigits, client.address];
  return { ...client, searchText: createSearchText(fields) };
}

export function getClient(database: Database, clientId: string): Client | null {
  return database.select(clientColumns).from(clients).where(eq(clients.id, clientId)).get() ?? null;
}

function summarizeClients(database: Database, listedClients: Client[]): ClientSummary[] {
  const clientIds = listedClients.map(({ id }) => id);
  const groups = database
    .select({
      clientId: jobs.clientId,
      currency: jobs.currency,
      jobCount: count(),
      dueMinorUnits: sumMinorUnits(sql`iif(${eq(jobs.status, 'completed')}, ${jobs.balanceMinorUnits}, 0)`),
    })
    .from(jobs)
    .where(inArray(jobs.clientId, clientIds))
    .groupBy(jobs.clientId, jobs.currency)
    .all();
  return listedClients.map((client) => {
    const clientGroups = groups.filter(({ clientId }) => clientId === client.id);
    return {
      ...client,
      jobCount: clientGroups.reduce((sum, { jobCount }) => sum + jobCount, 0),
      amountsDue: clientGroups
        .filter(({ dueMinorUnits }) => dueMinorUnits !== '0')
        .map(({ dueMinorUnits, currency }) => ({ amount: fromMinorUnits(dueMinorUnits, currency), currency })),
    };
  });
}

/** `listJobs` with `clientId` gives the client's jobs. */
export function getClientSummary(database: Database, clientId: string): ClientSummary | null {
  const client = getClient(database, clientId);
  return client && (summarizeClients(database, [client])[0] ?? null);
}

/** Sorted by name. `search` covers name, company, email, phone and address. */
export function listClients(
  database: Database,
  { search, offset = 0, limit = DEFAULT_PAGE_SIZE }: { search?: string; offset?: number; limit?: number } = {},
): ClientListPage {
  const rows = database
    .select(clientColumns)
    .from(clients)
    .where(matchSearch(searchColumn, search))
    .orderBy(searchColumn, clients.id)
    .limit(limit + 1)
    .offset(offset)
    .all();
  return {
    clients: summarizeClients(database, rows.slice(0, limit)),
    nextOffset: rows.length > limit ? offset + limit : null,
  };
}

/**
 * Copies a client's changed details onto their jobs, except where a job has a value of its own. Finished jobs follow
 * too, because they can be reopened or duplicated. Their documents print from snapshots and do not change.
 */
function updateClientJobs(transaction: Database, previous: Client, current: Client, now: Date): void {
  const previousDetails = toJobClient(previous);
  const clientJobs = transaction.select({ id: jobs.id }).from(jobs).where(eq(jobs.clientId, current.id)).all();
  for (const { id } of clientJobs) {
    const job = requireJob(transaction, id);
    const inheritedDetails = Object.entries(toJobClient(current)).filter(
      ([field]) => job[field as keyof JobClient] === previousDetails[field as keyof JobClient],
    );
    updateJob(transaction, job, Object.fromEntries(inheritedDetails), now);
  }
}

/** Creates a client when `clientId` is null, otherwise edits that client. Returns the client's id. */
export function saveClient(database: Database, clientId: string | null, input: ClientInput, now: Date): string {
  const details = { ...parseInput(clientSchema, toClientFormValues(input)), updatedAt: toTimestamp(now) };
  return runTransaction(database, (transaction) => {
    if (!getStoredAllowance(transaction, now).canUseClients) throw new RuleError('clientsLocked');
    if (clientId === null) {
      const row = toClientRow({ ...details, id: uuid.v4(), createdAt: toTimestamp(now) });
      transaction.insert(clients).values(row).run();
      return row.id;
    }
    const previous = getClient(transaction, clientId);
    if (!previous) throw new RuleError('clientNotFound', { clientId });
    const current = { ...previous, ...details };
    transaction.update(clients).set(toClientRow(current)).where(eq(clients.id, clientId)).run();
    updateClientJobs(transaction, previous, current, now);
    return clientId;
  });
}

/** The client's jobs stay, with their own copies of the client's details. */
export function deleteClient(database: Database, clientId: string): void {
  database.delete(clients).where(eq(clients.id, clientId)).run();
}
