import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import { isDiscountLargerThanLine } from '@/domain/money';
import type { LineItemForm } from '@/hooks/useLineItemEditor';
import { usePricedLine } from '@/hooks/usePricedLine';

/** Warns while part of the open line's discount has no effect. */
export function DiscountHint({ control }: { control: LineItemForm['control'] }): ReactNode {
  const { t } = useLocalization();
  const line = usePricedLine(control);
  if (!line || !isDiscountLargerThanLine(line)) return null;
  return <Banner tone="warning" icon="warning" text={t('editor.item.discountTooLarge')} />;
}
