import type { ReactNode } from 'react';

import { MAX_SHEET_TITLE_SCALE } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { CurrencyCode } from '@/domain/primitives';
import { calculateLineNet } from '@/domain/totals';
import type { LineItemForm } from '@/hooks/useLineItemEditor';
import { usePricedLine } from '@/hooks/usePricedLine';

/** The open line's net, as its numbers are typed. */
export function LineNet({
  control,
  currency,
}: {
  control: LineItemForm['control'];
  currency: CurrencyCode;
}): ReactNode {
  const { formatter } = useLocalization();
  const line = usePricedLine(control);
  if (!line) return null;
  return (
    <Text
      size="title"
      weight="bold"
      isNumeric
      maxFontSizeMultiplier={MAX_SHEET_TITLE_SCALE}
      className="shrink text-right"
    >
      {formatter.formatMoney(calculateLineNet(line, currency), currency)}
    </Text>
  );
}
