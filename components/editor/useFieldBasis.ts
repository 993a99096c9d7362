import { useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import type { LineItemFormValues } from '@/domain/forms/lineItem';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LineItemForm } from '@/hooks/useLineItemEditor';

const FULL_WIDTH_CHARACTERS = /[\u3000-\ud7a3\uff01-\uff60\uffe0-\uffe6]/g;
/** In points, at the input's font size of 16. */
const CHARACTER_WIDTHS = { half: 10, full: 16 };
/** The page margins, the gaps, and the padding and borders of three fields. */
const ROW_OVERHEAD_WIDTH = 32 + 16 + 3 * 30;

function estimateTextWidth(text: string): number {
  const fullWidthCount = text.match(FULL_WIDTH_CHARACTERS)?.length ?? 0;
  return fullWidthCount * CHARACTER_WIDTHS.full + (text.length - fullWidthCount) * CHARACTER_WIDTHS.half;
}

/** Returns the class that puts three fields in a row, or two when the text is large or one of `names` would overflow. */
export function useFieldBasis(
  control: LineItemForm['control'],
  names: (keyof LineItemFormValues)[],
  suffix = '',
): string {
  const isLargeText = useIsLargeText();
  const { width, fontScale } = useWindowDimensions();
  const maxTextWidth = (width - ROW_OVERHEAD_WIDTH) / 3 / fontScale;
  const isOverflowing = useWatch({
    control,
    compute: (values) => names.some((name) => estimateTextWidth(values[name] + suffix) > maxTextWidth),
  });
  return isLargeText || isOverflowing ? 'basis-[45%]' : 'basis-0';
}
