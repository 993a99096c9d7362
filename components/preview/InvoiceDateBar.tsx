import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SelectField } from '@/components/ui/SelectField';
import { Sheet } from '@/components/ui/Sheet';
import { PINNED_FONT_SCALE } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { useToday } from '@/hooks/useToday';

import { InvoiceDateFields, type InvoiceDateFieldsProps } from './InvoiceDateFields';

/** Below this window width, in points at the normal text size, three fields and a button no longer fit in a row. */
const MIN_ROW_WIDTH = 375;

/** One row above the document: the main dates, or only the due date where they do not fit. A sheet holds them all. */
export function InvoiceDateBar(fieldProps: Omit<InvoiceDateFieldsProps, 'isCompact'>): ReactNode {
  const { t, formatter } = useLocalization();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const title = t('preview.dates.title');
  const openSheet = (): void => setIsSheetOpen(true);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <View className="mb-1.5 mt-1">
      {width / fontScale < MIN_ROW_WIDTH ? (
        <SelectField
          label={title}
          value={t('job.dueOn', { date: formatter.formatShortDate(fieldProps.invoice.dueDate, today) })}
          icon="calendar-outline"
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          onPress={openSheet}
        />
      ) : (
        <View className="-mr-3 flex-row items-center">
          <View className="flex-1 flex-row flex-wrap gap-2">
            <InvoiceDateFields {...fieldProps} isCompact />
          </View>
          <IconButton icon="calendar-outline" label={title} onPress={openSheet} />
        </View>
      )}
      {isSheetOpen && (
        <Sheet title={title} footer={<Button label={t('common.done')} onPress={closeSheet} />} onClose={closeSheet}>
          <InvoiceDateFields {...fieldProps} />
        </Sheet>
      )}
    </View>
  );
}
