import { fromByteArray } from 'base64-js';

import { ApiError, type ApiSchemas } from '@/api/client';
import { getBranding } from '@/db/branding';
import type { AssetKind } from '@/domain/assets';

import type { Account } from './account';
import { sendAccountRequest } from './accountApi';
import { lockAssetQueue, saveAssetQueue, type QueuedChange } from './assetQueue';
import { replaceLocalAsset } from './assets';

interface Transfer {
  account: Account;
  kind: AssetKind;
  /** Aborted when the account closes. Nothing is written after that, because its data may be erased. */
  signal: AbortSignal;
  /** Null when the phone has no image of this kind, or its file is missing. */
  path: string | null;
  /** The ETag as last synchronized. */
  etag: string | undefined;
}

function isRefusal(error: unknown): boolean {
  const status = error instanceof ApiError ? error.status : null;
  return status !== null && status >= 400 && status < 500 && status !== 401;
}

/** Returns the server's new ETag, or undefined after a removal. A null `path` removes the image. */
async function sendImage(account: Account, kind: AssetKind, path: string | null): Promise<string | undefined> {
  const url = `/assets/${kind}`;
  if (!path) {
    await sendAccountRequest(account, { method: 'DELETE', url });
    return undefined;
  }
  const data = new FormData();
  data.append('file', await account.adapters.files.createUploadPart(path, 'image/png'));
  return (await sendAccountRequest<ApiSchemas['StoredAsset']>(account, { method: 'PUT', url, data })).data.etag;
}

/** Takes `change` off the queue, unless a newer one has replaced it, and records `etag`. */
function finishChange(
  { account, kind, signal }: Transfer,
  change: QueuedChange,
  etag: string | undefined,
): Promise<void> {
  return lockAssetQueue(account, async (queue) => {
    if (signal.aborted) return;
    if (queue.changes[kind]?.changeId === change.changeId) delete queue.changes[kind];
    queue.etags[kind] = etag;
    await saveAssetQueue(account, queue);
  });
}

async function sendChange(transfer: Transfer, change: QueuedChange): Promise<void> {
  const { account, kind, path, etag } = transfer;
  const isFileMissing = change.operation === 'upload' && !path;
  if (!isFileMissing) {
    try {
      return await finishChange(transfer, change, await sendImage(account, kind, path));
    } catch (error) {
      if (!isRefusal(error)) throw error;
    }
  }
  await finishChange(transfer, change, etag);
  account.events.emit({ type: 'assetRefused', kind });
}

async function downloadImage({ account, kind, signal, path, etag }: Transfer): Promise<void> {
  const response = await sendAccountRequest<ArrayBuffer>(account, {
    url: `/assets/${kind}`,
    responseType: 'arraybuffer',
    headers: path && etag ? { 'If-None-Match': etag } : {},
    validateStatus: (status) => status === 200 || status === 304,
  }).catch((error: unknown) => {
    if (error instanceof ApiError && error.code === 'asset_not_found') return null;
    throw error;
  });
  const serverEtag = response?.headers.etag as string | undefined;
  // An image that the server never had stays. So does one whose change it refused, until the server's copy changes.
  if (response?.status === 304 || (serverEtag === etag && (path || !response))) return;

  await lockAssetQueue(account, async (queue) => {
    if (signal.aborted || queue.changes[kind]) return;
    await replaceLocalAsset(account, kind, response && fromByteArray(new Uint8Array(response.data)));
    account.events.emit({ type: 'assetDownloaded' });
    await saveAssetQueue(account, { ...queue, etags: { ...queue.etags, [kind]: serverEtag } });
  });
}

/** Sends the queued change of `kind`, or else fetches the server's. Rejects when it must be tried again. */
export async function transferAsset(account: Account, kind: AssetKind, signal: AbortSignal): Promise<void> {
  const { change, ...state } = await lockAssetQueue(account, async ({ changes, etags }) => {
    const path = getBranding(account.database)[`${kind}Path`];
    const hasFile = path !== null && (await account.adapters.files.hasFile(path));
    return { change: changes[kind], etag: etags[kind], path: hasFile ? path : null };
  });
  const transfer = { account, kind, signal, ...state };
  await (change ? sendChange(transfer, change) : downloadImage(transfer));
}
