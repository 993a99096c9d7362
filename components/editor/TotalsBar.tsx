import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { PINNED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useIsNarrowScreen } from '@/components/ui/useIsNarrowScreen';
import { useLocalization } from '@/context/LocalizationContext';
import { isTotalTooLarge } from '@/domain/money';
import type { CurrencyCode } from '@/domain/primitives';
import type { Totals } from '@/domain/totals';

import { TotalsBreakdown } from './TotalsBreakdown';

interface TotalsBarProps {
  totals: Totals;
  currency: CurrencyCode;
  onPreview(): void;
}

/** The live totals, beside the editor's primary action. The subtotal and tax give way to the keyboard. */
export function TotalsBar({ totals, currency, onPreview }: TotalsBarProps): ReactNode {
  const { t, formatter } = useLocalization();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isNarrowScreen = useIsNarrowScreen();

  if (isTotalTooLarge(totals.total, currency)) {
    return <Banner tone="danger" icon="alert-circle" text={t('validation.totalTooLarge')} />;
  }
  return (
    <>
      {!isNarrowScreen && !isKeyboardVisible && <TotalsBreakdown totals={totals} currency={currency} />}
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <View accessible className="grow">
          <Text size="detail" color="textMuted" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
            {t('editor.totals.total')}
          </Text>
          <Text size="title" weight="bold" isNumeric maxFontSizeMultiplier={PINNED_FONT_SCALE}>
            {formatter.formatMoney(totals.total, currency)}
          </Text>
        </View>
        <Button label={t('editor.preview')} isCompact className="max-w-full grow" onPress={onPreview} />
      </View>
    </>
  );
}
