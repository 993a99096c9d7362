import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { useLocalization } from '@/context/LocalizationContext';
import { createPricedLineSchema } from '@/domain/forms/lineItem';
import type { PricedLine } from '@/domain/totals';

import type { LineItemForm } from './useLineItemEditor';

/** The numbers in the line item sheet as they are typed, or null while one of them is invalid. */
export function usePricedLine(control: LineItemForm['control']): PricedLine | null {
  const { decimalSeparator } = useLocalization();
  const schema = useMemo(() => createPricedLineSchema(decimalSeparator), [decimalSeparator]);
  return useWatch({ control, compute: (values) => schema.safeParse(values).data ?? null });
}
