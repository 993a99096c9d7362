import type { ReactNode } from 'react';

import { PINNED_FONT_SCALE, Text } from '@/components/ui/Text';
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
    <Text size="title" weight="bold" isNumeric maxFontSizeMultiplier={PINNED_FONT_SCALE} className="shrink text-right">
      {formatter.formatMoney(calculateLineNet(line, currency), currency)}
    </Text>
  );
}
