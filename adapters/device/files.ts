import { Directory, File, Paths, type FileWriteOptions } from 'expo-file-system';
import uuid from 'react-native-uuid';

import type { FileStore } from '../storage';

const STAGING_DIRECTORY = 'Staging';
/** The cache subdirectories of this module, expo-print and the pickers. */
const CACHE_DIRECTORIES = [STAGING_DIRECTORY, 'Print', 'ImagePicker', 'ImageManipulator', 'DocumentPicker'];

export function resolveFile(path: string): File {
  return new File(Paths.document, path);
}

/** Moves `source` to the `FileStore` path `path`, replacing any file there. */
export async function moveToDocuments(source: File, path: string): Promise<void> {
  const destination = resolveFile(path);
  destination.parentDirectory.create({ intermediates: true, idempotent: true });
  await source.move(destination, { overwrite: true });
}

/** Writes through a temporary file, so that a full disk or a crash never leaves `path` truncated. */
async function writeFile(path: string, content: string, encoding: FileWriteOptions['encoding']): Promise<void> {
  const stagedFile = new File(Paths.cache, STAGING_DIRECTORY, uuid.v4());
  stagedFile.create({ intermediates: true });
  try {
    stagedFile.write(content, { encoding });
  } catch (error) {
    stagedFile.delete();
    throw error;
  }
  await moveToDocuments(stagedFile, path);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const deviceFileStore: FileStore = {
  hasFile: async (path) => resolveFile(path).exists,
  readBase64: async (path) => resolveFile(path).base64(),
  readText: async (path) => resolveFile(path).text(),
  writeBase64: (path, base64) => writeFile(path, base64, 'base64'),
  writeText: (path, text) => writeFile(path, text, 'utf8'),
  async listDirectory(path) {
    const directory = new Directory(Paths.document, path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  deleteFile: async (path) => deleteIfPresent(resolveFile(path)),
  deleteDirectory: async (path) => deleteIfPresent(new Directory(Paths.document, path)),
  clearCache: async () => CACHE_DIRECTORIES.forEach((name) => deleteIfPresent(new Directory(Paths.cache, name))),
  async createUploadPart(path, mimeType) {
    const { exists, uri, name } = resolveFile(path);
    // Android would report a missing file as a network error, which callers retry.
    if (!exists) throw new Error(`file "${path}" does not exist`);
    // React Native's FormData takes this descriptor where the DOM's takes a Blob.
    return { uri, name, type: mimeType } as unknown as Blob;
  },
};
