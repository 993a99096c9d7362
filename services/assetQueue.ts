import uuid from 'react-native-uuid';

import type { AssetKind } from '@/domain/assets';

import type { Account } from './account';
import { createAccountLock } from './accountLock';

export interface QueuedChange {
  /** Tells a change apart from a newer one that replaced it while it was being sent. */
  changeId: string;
  operation: 'upload' | 'remove';
}

interface AssetQueue {
  /** The newest unsent change of each kind. */
  changes: Partial<Record<AssetKind, QueuedChange>>;
  /** The ETag of each image as last uploaded or downloaded. */
  etags: Partial<Record<AssetKind, string>>;
}

const runExclusive = createAccountLock();

export function getAssetQueueKey(accountId: string): string {
  return `assetQueue.${accountId}`;
}

export function createQueuedChange(hasImage: boolean): QueuedChange {
  return { changeId: uuid.v4(), operation: hasImage ? 'upload' : 'remove' };
}

export function saveAssetQueue({ accountId, adapters }: Account, queue: AssetQueue): Promise<void> {
  return adapters.keyValueStore.setItem(getAssetQueueKey(accountId), JSON.stringify(queue));
}

/** Runs `runTask` with the stored queue, after every earlier task of `account`. A task must not wait for the network. */
export function lockAssetQueue<Result>(
  account: Account,
  runTask: (queue: AssetQueue) => Result | Promise<Result>,
): Promise<Result> {
  return runExclusive(account, async () => {
    const json = await account.adapters.keyValueStore.getItem(getAssetQueueKey(account.accountId));
    return runTask(json ? (JSON.parse(json) as AssetQueue) : { changes: {}, etags: {} });
  });
}
