import type { ReactNode } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import type { Product } from '@/adapters/billing';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { calculateYearlySaving, type BillingPeriod } from '@/domain/products';

interface PlanPickerProps {
  products: Product[];
  selectedPeriod: BillingPeriod;
  isDisabled: boolean;
  onSelect(period: BillingPeriod): void;
}

/** At the default text size. A price that leaves the plan's name less moves under it. */
const MIN_NAME_WIDTH = 100;

export function PlanPicker({ products, selectedPeriod, isDisabled, onSelect }: PlanPickerProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { fontScale } = useWindowDimensions();
  const monthlyPrice = products.find(({ period }) => period === 'monthly')?.price;
  return (
    <View role="radiogroup" aria-label={t('pro.plan')} className="gap-3">
      {products.map(({ period, price, currency }) => {
        const isSelected = period === selectedPeriod;
        const saving = period === 'yearly' && monthlyPrice ? calculateYearlySaving(monthlyPrice, price) : null;
        return (
          <Pressable
            key={period}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(period)}
            className={`min-h-14 flex-row items-center gap-2.5 rounded-card bg-surface active:bg-surface-muted ${isSelected ? 'border-2 border-primary px-[15px] py-[9px]' : 'border border-border px-4 py-2.5'}`}
          >
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              color={isSelected ? 'primary' : 'textMuted'}
            />
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
              <View
                className="max-w-full grow flex-row flex-wrap items-center gap-x-2 gap-y-0.5"
                style={{ flexBasis: MIN_NAME_WIDTH * fontScale }}
              >
                <Text weight="semibold">{t(`pro.periods.${period}`)}</Text>
                {saving && (
                  <Badge tone="success" label={t('pro.saving', { percent: formatter.formatPercent(saving) })} />
                )}
              </View>
              <Text weight="bold" isNumeric>
                {formatter.formatMoney(price, currency)}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
