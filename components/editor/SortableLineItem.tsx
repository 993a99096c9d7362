import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { LineItemSummary } from '@/components/jobs/LineItemSummary';
import { Icon } from '@/components/ui/Icon';
import { useLocalization } from '@/context/LocalizationContext';
import type { LineItemInput } from '@/domain/forms/lineItem';
import type { CurrencyCode } from '@/domain/primitives';

/** The line's fields are separate props, so that a row renders again only when its own line changes. */
interface SortableLineItemProps extends LineItemInput {
  index: number;
  isLast: boolean;
  currency: CurrencyCode;
  taxLabel?: string;
  onOpen(index: number): void;
  onMove(fromIndex: number, toIndex: number): void;
  onRemove(index: number): void;
}

export const SortableLineItem = memo(function SortableLineItem({
  index,
  isLast,
  currency,
  taxLabel,
  onOpen,
  onMove,
  onRemove,
  ...line
}: SortableLineItemProps): ReactNode {
  const { t } = useLocalization();
  const screenReaderActions = [
    ...(index === 0 ? [] : [{ name: 'moveUp', label: t('editor.items.moveUp'), run: () => onMove(index, index - 1) }]),
    ...(isLast ? [] : [{ name: 'moveDown', label: t('editor.items.moveDown'), run: () => onMove(index, index + 1) }]),
    { name: 'remove', label: t('editor.items.remove'), run: () => onRemove(index) },
  ];

  return (
    <View className="flex-row border-b border-border bg-surface">
      <Sortable.Handle>
        <View testID="drag-handle" className="w-[50px] grow justify-center pl-4">
          <Icon name="reorder-two-outline" color="textMuted" />
        </View>
      </Sortable.Handle>
      <Pressable
        role="button"
        accessibilityActions={screenReaderActions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) =>
          screenReaderActions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onPress={() => onOpen(index)}
        className="min-h-16 flex-1 flex-row items-center py-3 pr-4 active:opacity-60"
      >
        <LineItemSummary line={line} currency={currency} taxLabel={taxLabel} maxLineCount={3} />
      </Pressable>
    </View>
  );
});
