import { useCallback, type ReactNode } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridRenderItem } from 'react-native-sortables';

import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { LIMITS } from '@/domain/forms/fields';
import type { CurrencyCode } from '@/domain/primitives';
import { hasSeveralTaxRates } from '@/domain/totals';
import type { KeyedLineItem, LineItemList } from '@/hooks/useLineItemList';
import { useTaxLabel } from '@/hooks/useTaxLabel';

import { ActionRow } from './ActionRow';
import { SortableLineItem } from './SortableLineItem';

interface LineItemsSectionProps {
  list: LineItemList;
  currency: CurrencyCode;
  /** The form's scroll view, which scrolls while a line is dragged near its edge. */
  scrollRef: AnimatedRef<KeyboardAwareScrollViewRef>;
  /** A null `index` asks for a new line. */
  onOpenLine(index: number | null): void;
}

export function LineItemsSection({ list, currency, scrollRef, onOpenLine }: LineItemsSectionProps): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { lines, moveLine, removeLine } = list;
  const lineCount = lines.length;
  const getTaxLabel = useTaxLabel();
  const isTaxRateShown = hasSeveralTaxRates(lines);

  const renderLine = useCallback<SortableGridRenderItem<KeyedLineItem>>(
    ({ item, index }) => (
      <SortableLineItem
        {...item}
        index={index}
        isLast={index === lineCount - 1}
        currency={currency}
        taxLabel={isTaxRateShown ? getTaxLabel(item.taxRate) : undefined}
        onOpen={onOpenLine}
        onMove={moveLine}
        onRemove={removeLine}
      />
    ),
    [currency, getTaxLabel, isTaxRateShown, lineCount, moveLine, onOpenLine, removeLine],
  );

  return (
    <Section
      title={lineCount === 0 ? t('editor.items.heading') : t('editor.items.headingWithCount', { itemCount: lineCount })}
    >
      <Card>
        {lineCount > 0 && (
          <Sortable.Grid
            data={lines}
            renderItem={renderLine}
            scrollableRef={scrollRef}
            customHandle
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1}
            enableActiveItemSnap={false}
            onDragStart={() => system.playHaptic()}
            onDragEnd={({ fromIndex, toIndex }) => fromIndex !== toIndex && moveLine(fromIndex, toIndex)}
          />
        )}
        {lineCount < LIMITS.lineItemCount ? (
          <ActionRow icon="add-circle" label={t('editor.items.add')} onPress={() => onOpenLine(null)} />
        ) : (
          <Text size="detail" color="textMuted" className="px-4 py-3.5">
            {t('validation.tooManyLineItems', { count: LIMITS.lineItemCount })}
          </Text>
        )}
      </Card>
    </Section>
  );
}
