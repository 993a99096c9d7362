import type { FileStore } from '@/adapters/storage';
import { ASSET_KINDS, type AssetKind, getImageMimeType } from '@/domain/assets';
import type { ImagePaths } from '@/domain/branding';
import type { PrintableDocument } from '@/domain/document';

export interface DocumentImages {
  images: PrintableDocument['images'];
  /** The images whose file is missing or is not an image. */
  unreadableKinds: AssetKind[];
}

/** Returns null when the file is missing or is not an image. */
export async function readDataUri(files: FileStore, path: string): Promise<string | null> {
  const base64 = await files.readBase64(path).catch(() => '');
  const mimeType = getImageMimeType(base64);
  return mimeType && `data:${mimeType};base64,${base64}`;
}

/** Never rejects: a document prints without an image that cannot be read. */
export async function loadDocumentImages(files: FileStore, paths: ImagePaths): Promise<DocumentImages> {
  const loaded: DocumentImages = { images: {}, unreadableKinds: [] };
  for (const kind of ASSET_KINDS) {
    const path = paths[kind];
    if (!path) continue;
    const dataUri = await readDataUri(files, path);
    if (dataUri) loaded.images[kind] = dataUri;
    else loaded.unreadableKinds.push(kind);
  }
  return loaded;
}
