import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useLocalization } from '@/context/LocalizationContext';
import type { CurrencyCode } from '@/domain/primitives';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { LineItemForm } from '@/hooks/useLineItemEditor';

export function DiscountTypeControl({ form, currency }: { form: LineItemForm; currency: CurrencyCode }): ReactNode {
  const { t, formatter } = useLocalization();
  const isLargeText = useIsLargeText();
  // The type decides which values the discount may take.
  const { field } = useController({ control: form.control, name: 'discountType', rules: { deps: 'discountValue' } });
  return (
    <SegmentedControl
      label={t('editor.item.discountType')}
      options={[
        { value: 'percent', label: '%', accessibilityLabel: t('editor.item.percent') },
        {
          value: 'amount',
          label: formatter.formatCurrencySymbol(currency),
          accessibilityLabel: t('editor.item.amount'),
        },
      ]}
      // On a phone, a row of growing segments takes all the width on offer unless it has one of its own.
      className={isLargeText ? 'w-32' : 'w-24'}
      value={field.value}
      onChange={field.onChange}
    />
  );
}
