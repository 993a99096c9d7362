import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/context/LocalizationContext';

interface LineItemActionsProps {
  index: number;
  lineCount: number;
  onMove(toIndex: number): void;
  onRemove(): void;
}

/** Removes an existing line, or reorders it without dragging. */
export function LineItemActions({ index, lineCount, onMove, onRemove }: LineItemActionsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View className="-my-1.5 flex-row flex-wrap items-center justify-between">
      <Chip icon="trash-outline" label={t('editor.items.remove')} onPress={onRemove} />
      {lineCount > 1 && (
        <View className="flex-row">
          <IconButton
            icon="arrow-up"
            label={t('editor.items.moveUp')}
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={t('editor.items.moveDown')}
            isDisabled={index === lineCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </View>
      )}
    </View>
  );
}
