export const ASSET_KINDS = ['logo', 'signature', 'seal'] as const;

export type AssetKind = (typeof ASSET_KINDS)[number];

/** The longest side, in pixels, of an image after it is picked and converted to PNG. */
export const MAX_IMAGE_SIDE = 1000;

/** How the base64 of each accepted image type begins. */
const BASE64_SIGNATURES = [
  { prefix: 'iVBORw0KGg', mimeType: 'image/png' },
  { prefix: '/9j/', mimeType: 'image/jpeg' },
];

/** Returns null when `base64` is neither a PNG nor a JPEG. */
export function getImageMimeType(base64: string): string | null {
  return BASE64_SIGNATURES.find(({ prefix }) => base64.startsWith(prefix))?.mimeType ?? null;
}
