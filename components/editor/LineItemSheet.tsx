import { useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Sheet } from '@/components/ui/Sheet';
import { useLocalization } from '@/context/LocalizationContext';
import type { CurrencyCode } from '@/domain/primitives';
import type { LineItemEditor } from '@/hooks/useLineItemEditor';

import { LineItemActions } from './LineItemActions';
import { LineItemFields } from './LineItemFields';
import { LineNet } from './LineNet';

interface LineItemSheetProps {
  editor: LineItemEditor;
  /** Null for a line that is being added. */
  index: number | null;
  currency: CurrencyCode;
}

export function LineItemSheet({ editor, index, currency }: LineItemSheetProps): ReactNode {
  const { t } = useLocalization();
  const { form, lineCount } = editor;
  const [isAsking, setIsAsking] = useState(false);
  const hasChanges = useWatch({ control: form.control, compute: editor.hasChanges });
  const shouldFocusOnOpen = useRef(index === null);

  function focusDescription(): void {
    if (shouldFocusOnOpen.current) form.setFocus('description');
    shouldFocusOnOpen.current = false;
  }

  function requestClose(): void {
    if (editor.hasChanges(form.getValues())) setIsAsking(true);
    else editor.closeSheet();
  }

  return (
    <>
      <Sheet
        title={t('editor.item.title', { number: (index ?? lineCount) + 1 })}
        titleAccessory={<LineNet control={form.control} currency={currency} />}
        canSwipeToClose={!hasChanges}
        onOpened={focusDescription}
        onClose={requestClose}
        footer={
          <View className="flex-row gap-3">
            {editor.canAddAnother && (
              <Button
                variant="secondary"
                isCompact
                label={t('editor.item.addAnother')}
                className="shrink grow"
                onPress={editor.addAnotherLine}
              />
            )}
            <Button label={t('common.done')} className="min-w-[35%] grow" onPress={editor.finishLine} />
          </View>
        }
      >
        <LineItemFields
          lineIndex={index ?? lineCount}
          form={form}
          currency={currency}
          onFieldFocus={() => (shouldFocusOnOpen.current = false)}
          onDone={editor.finishLine}
        />
        {index !== null && (
          <LineItemActions
            index={index}
            lineCount={lineCount}
            onMove={editor.moveOpenLine}
            onRemove={editor.removeOpenLine}
          />
        )}
      </Sheet>
      {isAsking && (
        <DiscardSheet
          title={t('editor.item.discardTitle')}
          onDiscard={editor.closeSheet}
          onKeepEditing={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
