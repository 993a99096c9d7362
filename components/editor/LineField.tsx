import type { ComponentProps, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useWindowDimensions, View } from 'react-native';

import { FormField } from '@/components/ui/FormField';
import { MAX_FONT_SCALE } from '@/components/ui/Text';
import type { LineItemFormValues } from '@/domain/forms/lineItem';

const FULL_WIDTH_CHARACTER = /[\u2e80-\ud7a3\uff01-\uff60\uffe0-\uffe6]/;
/** In points, at the input's font size of 16. The half width is that of Inter's widest digit. */
const CHARACTER_WIDTHS = { full: 16, half: 10.4 };
/** The field's padding, border and caret. */
const FRAME_WIDTH = 32;
const PAGE_MARGINS = 32;

function estimateTextWidth(text: string): number {
  return [...text].reduce(
    (width, character) => width + CHARACTER_WIDTHS[FULL_WIDTH_CHARACTER.test(character) ? 'full' : 'half'],
    0,
  );
}

/** A field that shares a wrapping row with others, and widens when its text would overflow. The parent shows its error. */
export function LineField({
  className,
  ...fieldProps
}: ComponentProps<typeof FormField<LineItemFormValues>>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const text = useWatch({ control: fieldProps.control, name: fieldProps.name, exact: true });
  const textWidth = estimateTextWidth(text + (fieldProps.suffix ?? '')) * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View className={className} style={{ minWidth: Math.min(textWidth + FRAME_WIDTH, width - PAGE_MARGINS) }}>
      <FormField isMessageHidden selectTextOnFocus {...fieldProps} />
    </View>
  );
}
