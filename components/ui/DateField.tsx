import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { DatePickerProps } from '@/adapters/pickers';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/primitives';

import { Button } from './Button';
import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

interface DateFieldProps
  extends Omit<SelectFieldProps, 'onPress'>, Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** iOS reports every turn of the calendar's month and year wheels as a selection, so the date waits for Done. */
function CalendarSheet({ value, onSelect, ...pickerProps }: DatePickerProps): ReactNode {
  const { DatePicker } = useAdapters();
  const { t } = useLocalization();
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <Sheet
      title={pickerProps.accessibilityLabel}
      footer={<Button label={t('common.done')} onPress={() => onSelect(selectedDate)} />}
      onClose={pickerProps.onDismiss}
    >
      {/* The calendar has a fixed width, which leaves no room for the page margin on a 320 pt screen. */}
      <View className="-mx-4 items-center">
        <DatePicker {...pickerProps} value={selectedDate} onSelect={setSelectedDate} />
      </View>
    </Sheet>
  );
}

/** A field that opens the phone's date picker. */
export function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker, isDatePickerDialog, clock } = useAdapters();
  const { formatter, language } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const Picker = isDatePickerDialog ? DatePicker : CalendarSheet;

  return (
    <>
      <SelectField
        icon="calendar-outline"
        value={formatter.formatShortDate(value, toCalendarDate(clock.getNow()))}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && (
        <Picker
          value={value}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          language={language}
          accessibilityLabel={fieldProps.label}
          onDismiss={() => setIsOpen(false)}
          onSelect={(date) => {
            setIsOpen(false);
            onChange(date);
          }}
        />
      )}
    </>
  );
}
