import { useCallback, useEffect, useRef } from 'react';
import { useFieldArray } from 'react-hook-form';

import { useLocalization } from '@/context/LocalizationContext';
import type { LineItemInput } from '@/domain/forms/lineItem';

import type { JobForm } from './useJobForm';
import { hideToast, useToast } from './useToast';

export type KeyedLineItem = LineItemInput & { id: string };

/** The functions keep their identity between renders. */
export interface LineItemList {
  lines: KeyedLineItem[];
  /** A null `index` appends the line. */
  storeLine(index: number | null, line: LineItemInput): void;
  moveLine(fromIndex: number, toIndex: number): void;
  /** Removes the line and offers to undo that. */
  removeLine(index: number): void;
  withdrawUndo(): void;
}

export function useLineItemList({ control, getValues }: JobForm): LineItemList {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const { fields, append, insert, move, remove, update } = useFieldArray({ control, name: 'lineItems' });
  const isUndoOffered = useRef(false);

  const storeLine = useCallback<LineItemList['storeLine']>(
    (index, line) => (index === null ? append(line, { shouldFocus: false }) : update(index, line)),
    [append, update],
  );

  const removeLine = useCallback(
    (index: number) => {
      const line = getValues(`lineItems.${index}`);
      remove(index);
      isUndoOffered.current = true;
      showMessage(t('editor.items.removed', { description: line.description }), {
        label: t('common.undo'),
        onPress: () => insert(index, line, { shouldFocus: false }),
      });
    },
    [getValues, insert, remove, showMessage, t],
  );

  const withdrawUndo = useCallback(() => {
    if (isUndoOffered.current) hideToast();
    isUndoOffered.current = false;
  }, []);

  // The toast would outlive the form that it restores the line to.
  useEffect(() => withdrawUndo, [withdrawUndo]);

  return { lines: fields, storeLine, moveLine: move, removeLine, withdrawUndo };
}
