import { eq } from 'drizzle-orm';

import { type Allowance, type Entitlement, getAllowance } from '@/domain/entitlement';

import type { Database } from './database';
import { entitlement, pendingReceipts, SINGLETON_ID } from './schema';

type PendingReceipt = typeof pendingReceipts.$inferSelect;

export function getEntitlement(database: Database): Entitlement | null {
  const { productId, active, expiresAt, lastCheckedAt } = entitlement;
  return database.select({ productId, active, expiresAt, lastCheckedAt }).from(entitlement).get() ?? null;
}

export function getStoredAllowance(database: Database, now: Date): Allowance {
  return getAllowance(getEntitlement(database), now);
}

export function saveEntitlement(database: Database, verified: Entitlement): void {
  database
    .insert(entitlement)
    .values({ ...verified, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: entitlement.id, set: verified })
    .run();
}

export function listPendingReceipts(database: Database): PendingReceipt[] {
  return database.select().from(pendingReceipts).all();
}

/** Keeps a purchase until the server has verified it. */
export function savePendingReceipt(database: Database, receipt: PendingReceipt): void {
  database.insert(pendingReceipts).values(receipt).onConflictDoNothing().run();
}

export function deletePendingReceipt(database: Database, { receipt }: PendingReceipt): void {
  database.delete(pendingReceipts).where(eq(pendingReceipts.receipt, receipt)).run();
}
