import uuid from 'react-native-uuid';

import { getBranding, setAssetPath } from '@/db/branding';
import type { AssetKind } from '@/domain/assets';

import type { Account } from './account';
import { createQueuedChange, lockAssetQueue, saveAssetQueue } from './assetQueue';

/** Writes an image under a new name, and returns its path. */
export async function writeAssetFile(account: Account, kind: AssetKind, pngBase64: string): Promise<string> {
  const path = `${account.directory}/images/${kind}-${uuid.v4()}.png`;
  await account.adapters.files.writeBase64(path, pngBase64);
  return path;
}

/** Stores the image on the phone, or removes it for a null `pngBase64`. A failure leaves the previous image. */
export async function replaceLocalAsset(account: Account, kind: AssetKind, pngBase64: string | null): Promise<void> {
  const path = pngBase64 === null ? null : await writeAssetFile(account, kind, pngBase64);
  let unusedPath = path;
  try {
    unusedPath = setAssetPath(account.database, kind, path);
  } finally {
    // A leftover file only takes space, so it does not fail the change.
    if (unusedPath) await account.adapters.files.deleteFile(unusedPath).catch(() => undefined);
  }
}

async function changeAsset(account: Account, kind: AssetKind, pngBase64: string | null): Promise<void> {
  await lockAssetQueue(account, async (queue) => {
    // Queued first, so that a crash never leaves a changed image that the queue does not know about.
    const change = createQueuedChange(pngBase64 !== null);
    await saveAssetQueue(account, { ...queue, changes: { ...queue.changes, [kind]: change } });
    try {
      await replaceLocalAsset(account, kind, pngBase64);
    } catch (error) {
      await saveAssetQueue(account, queue);
      throw error;
    }
  });
  account.events.emit({ type: 'assetQueued', kinds: [kind] });
}

/** Replaces the image on the phone and queues its upload. */
export function saveAsset(account: Account, kind: AssetKind, pngBase64: string): Promise<void> {
  return changeAsset(account, kind, pngBase64);
}

/** Removes the image from the phone and queues its removal from the server. */
export function removeAsset(account: Account, kind: AssetKind): Promise<void> {
  return changeAsset(account, kind, null);
}

/** Queues each of `kinds` as the database now has it. Call it right after a restore commits. */
export async function queueAssets(account: Account, kinds: readonly AssetKind[]): Promise<void> {
  await lockAssetQueue(account, (queue) => {
    const branding = getBranding(account.database);
    for (const kind of kinds) queue.changes[kind] = createQueuedChange(branding[`${kind}Path`] !== null);
    return saveAssetQueue(account, queue);
  });
  account.events.emit({ type: 'assetQueued', kinds });
}
