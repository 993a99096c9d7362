import { getNumbering, saveNumbering } from '@/db/numbering';
import type { Numbering } from '@/domain/numbering';

import { useAccountAction, type ActionResult } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useNumbering(): Numbering {
  return useDatabaseQuery(['numbering'], getNumbering);
}

/** The result holds the stored numbering, which is already past any number that was issued. */
export function useSaveNumbering(): (numbering: Numbering) => Promise<ActionResult<Numbering>> {
  const runAction = useAccountAction();
  return (numbering) => runAction(({ database }) => saveNumbering(database, numbering));
}
