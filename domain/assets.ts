export const ASSET_KINDS = ['logo', 'signature', 'seal'] as const;

export type AssetKind = (typeof ASSET_KINDS)[number];

/** The longest side, in pixels, of an image after it is picked and converted to PNG. */
export const MAX_IMAGE_SIDE = 1000;
