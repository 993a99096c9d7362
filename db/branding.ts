import { getTableColumns } from 'drizzle-orm';

import type { AssetKind } from '@/domain/assets';
import { type Branding, type BrandingToggles, DEFAULT_BRANDING } from '@/domain/branding';

import { type Database, runTransaction } from './database';
import { branding, SINGLETON_ID } from './schema';

const { id: idColumn, ...brandingColumns } = getTableColumns(branding);

export function getBranding(database: Database): Branding {
  return database.select(brandingColumns).from(branding).get() ?? DEFAULT_BRANDING;
}

export function updateBranding(database: Database, changes: Partial<Branding>): void {
  database
    .insert(branding)
    .values({ ...DEFAULT_BRANDING, ...changes, id: SINGLETON_ID })
    .onConflictDoUpdate({ target: idColumn, set: changes })
    .run();
}

/** A null `path` removes the image. Returns the path that is no longer used, for the caller to delete, or null. */
export function setAssetPath(database: Database, kind: AssetKind, path: string | null): string | null {
  return runTransaction(database, (transaction) => {
    const previousPath = getBranding(transaction)[`${kind}Path`];
    updateBranding(transaction, { [`${kind}Path`]: path });
    return previousPath === path ? null : previousPath;
  });
}

export function setBrandingToggle(database: Database, toggle: keyof BrandingToggles, isOn: boolean): void {
  updateBranding(database, { [toggle]: isOn });
}
