import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { isTotalTooLarge } from '@/domain/money';
import type { CurrencyCode } from '@/domain/primitives';
import { calculateTotals, type PricedLine } from '@/domain/totals';
import { useTaxLabel } from '@/hooks/useTaxLabel';

// The bar rides above the keyboard, and has to leave room for the focused field.
const CAPTION = { size: 'detail', color: 'textMuted', isNumeric: true, maxFontSizeMultiplier: 1.3 } as const;

interface TotalsBarProps {
  lines: readonly PricedLine[];
  currency: CurrencyCode;
  onPreview(): void;
}

/** The live totals, beside the editor's primary action. The subtotal and tax give way to the keyboard. */
export function TotalsBar({ lines, currency, onPreview }: TotalsBarProps): ReactNode {
  const { t, formatter } = useLocalization();
  const { subtotal, taxGroups, tax, total } = useMemo(() => calculateTotals(lines, currency), [currency, lines]);
  const onlyRate = taxGroups.length === 1 ? taxGroups[0]?.taxRate : undefined;
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const getTaxLabel = useTaxLabel();

  if (isTotalTooLarge(total, currency)) return <FieldMessage error={t('validation.totalTooLarge')} />;
  return (
    <>
      {!isKeyboardVisible && (
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text {...CAPTION}>{t('editor.totals.subtotal', { amount: formatter.formatMoney(subtotal, currency) })}</Text>
          <Text {...CAPTION}>{`${getTaxLabel(onlyRate)} ${formatter.formatMoney(tax, currency)}`}</Text>
        </View>
      )}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View accessible className="grow">
          <Text {...CAPTION}>{t('editor.totals.total')}</Text>
          <Text size="title" weight="bold" isNumeric>
            {formatter.formatMoney(total, currency)}
          </Text>
        </View>
        <Button label={t('editor.preview')} isCompact className="max-w-full grow" onPress={onPreview} />
      </View>
    </>
  );
}
