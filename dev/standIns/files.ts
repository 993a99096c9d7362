import { fromByteArray, toByteArray } from 'base64-js';

import type { FileStore } from '@/adapters/storage';

import type { Simulation } from '../simulation';
import { assertDiskHasSpace, type RecordStore } from './storage';

const MAX_NAME_BYTE_COUNT = 255;

function isValidName(name: string): boolean {
  return !['', '.', '..'].includes(name) && new TextEncoder().encode(name).length <= MAX_NAME_BYTE_COUNT;
}

/** Rejects what a phone would refuse or resolve to another file: an absolute path, `..`, or an overlong name. */
function validatePath(path: string): string {
  if (!path.split('/').every(isValidName)) throw new Error(`path "${path}" is not a valid relative path`);
  return path;
}

/** A file system whose `records` map each file's path to its content. */
export function createFileStore(records: RecordStore<Uint8Array>, simulation: Simulation): FileStore {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await records.get(validatePath(path));
    if (!bytes) throw new Error(`file "${path}" does not exist`);
    return bytes;
  }

  async function writeBytes(path: string, bytes: Uint8Array): Promise<void> {
    assertDiskHasSpace(simulation);
    await records.set(validatePath(path), bytes);
  }

  async function listDescendants(path: string): Promise<string[]> {
    const prefix = `${validatePath(path)}/`;
    return (await records.listKeys()).filter((filePath) => filePath.startsWith(prefix));
  }

  return {
    hasFile: async (path) => (await records.get(validatePath(path))) !== undefined,
    readBase64: async (path) => fromByteArray(await readBytes(path)),
    readText: async (path) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(await readBytes(path)),
    writeBase64: async (path, base64) => writeBytes(path, toByteArray(base64)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    async listDirectory(path) {
      const names = (await listDescendants(path)).map((filePath) => filePath.slice(path.length + 1).split('/')[0]!);
      return [...new Set(names)];
    },
    deleteFile: async (path) => records.delete(validatePath(path)),
    async deleteDirectory(path) {
      await Promise.all((await listDescendants(path)).map((filePath) => records.delete(filePath)));
    },
    // The stand-in printer and pickers write no temporary files.
    clearCache: async () => {},
    createUploadPart: async (path, mimeType) => new Blob([(await readBytes(path)).slice()], { type: mimeType }),
  };
}
