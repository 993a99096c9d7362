import { zodResolver } from '@hookform/resolvers/zod';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import type { EditorDraft } from '@/domain/editorDraft';
import { LIMITS } from '@/domain/forms/fields';
import {
  createEmptyLineItemFormValues,
  createLineItemSchema,
  toLineItemFormValues,
  type LineItemFormValues,
  type LineItemInput,
} from '@/domain/forms/lineItem';

import type { JobForm } from './useJobForm';
import type { LineItemList } from './useLineItemList';
import { useProfile } from './useProfile';

export type LineItemForm = UseFormReturn<LineItemFormValues, unknown, LineItemInput>;

/** The line in the sheet. Its `index` is null while it is being added. */
interface OpenLine {
  index: number | null;
}

export interface LineItemEditor {
  form: LineItemForm;
  /** Null while the sheet is closed. */
  openLine: OpenLine | null;
  lineCount: number;
  canAddAnother: boolean;
  /** Whether `values` differ from what the sheet opened with. */
  hasChanges(values: LineItemFormValues): boolean;
  /** Keeps its identity between renders. */
  openSheet(index: number | null): void;
  closeSheet(): void;
  finishLine(): void;
  addAnotherLine(): void;
  moveOpenLine(toIndex: number): void;
  removeOpenLine(): void;
}

/** The state and actions of the line item sheet. A line reaches `list` only once it is valid. */
export function useLineItemEditor(
  { getValues: getJobValues }: JobForm,
  { lines, storeLine, moveLine, removeLine, withdrawUndo }: LineItemList,
  recoveredLine: EditorDraft['openLineItem'],
): LineItemEditor {
  const { decimalSeparator } = useLocalization();
  const { defaultTaxRate } = useProfile();
  const [openLine, setOpenLine] = useState<OpenLine | null>(recoveredLine && { index: recoveredLine.index });
  const isSubmitting = useRef(false);
  const index = openLine?.index ?? null;

  const getInitialValues = useCallback(
    (lineIndex: number | null) =>
      lineIndex === null
        ? createEmptyLineItemFormValues(defaultTaxRate, decimalSeparator)
        : toLineItemFormValues(getJobValues(`lineItems.${lineIndex}`), decimalSeparator),
    [decimalSeparator, defaultTaxRate, getJobValues],
  );
  const resolver = useMemo(() => zodResolver(createLineItemSchema(decimalSeparator)), [decimalSeparator]);
  const form = useForm({ defaultValues: recoveredLine?.values ?? getInitialValues(null), resolver });
  const [initialValues, setInitialValues] = useState(() => getInitialValues(index));
  const { reset } = form;

  const openSheet = useCallback(
    (lineIndex: number | null) => {
      // An undo would shift the index of the open line.
      withdrawUndo();
      const values = getInitialValues(lineIndex);
      reset(values, { keepFieldsRef: true });
      setInitialValues(values);
      setOpenLine({ index: lineIndex });
    },
    [getInitialValues, reset, withdrawUndo],
  );

  function hasChanges(values: LineItemFormValues): boolean {
    return Object.entries(initialValues).some(([name, value]) => values[name as keyof LineItemFormValues] !== value);
  }

  function closeSheet(): void {
    Keyboard.dismiss();
    setOpenLine(null);
  }

  async function submitLine(onStored: () => void): Promise<void> {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    await form.handleSubmit((line) => {
      storeLine(index, line);
      onStored();
    })();
    isSubmitting.current = false;
  }

  return {
    form,
    openLine,
    lineCount: lines.length,
    canAddAnother: lines.length + (index === null ? 1 : 0) < LIMITS.lineItemCount,
    hasChanges,
    openSheet,
    closeSheet,
    finishLine() {
      if (!hasChanges(form.getValues())) return closeSheet();
      void submitLine(() => {
        // With the form back at its initial values, a second press while the sheet closes stores nothing.
        reset(initialValues, { keepFieldsRef: true });
        closeSheet();
      });
    },
    addAnotherLine() {
      void submitLine(() => {
        openSheet(null);
        form.setFocus('description');
      });
    },
    moveOpenLine(toIndex) {
      if (index === null) return;
      moveLine(index, toIndex);
      setOpenLine({ index: toIndex });
    },
    removeOpenLine() {
      if (index === null) return;
      removeLine(index);
      closeSheet();
    },
  };
}
