import { useState, type ReactNode } from 'react';

import type { DatePickerProps } from '@/adapters/pickers';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { toCalendarDate } from '@/domain/calendarDate';
import type { CalendarDate } from '@/domain/primitives';

import { SelectField, type SelectFieldProps } from './SelectField';
import { Sheet } from './Sheet';

interface DateFieldProps
  extends Omit<SelectFieldProps, 'onPress'>, Pick<DatePickerProps, 'minimumDate' | 'maximumDate'> {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

/** A field that opens the phone's date picker. */
export function DateField({ value, minimumDate, maximumDate, onChange, ...fieldProps }: DateFieldProps): ReactNode {
  const { DatePicker, isDatePickerDialog, clock } = useAdapters();
  const { formatter, language } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  const closePicker = (): void => setIsOpen(false);

  const picker = (
    <DatePicker
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      language={language}
      accessibilityLabel={fieldProps.label}
      onDismiss={closePicker}
      onSelect={(date) => {
        closePicker();
        onChange(date);
      }}
    />
  );

  return (
    <>
      <SelectField
        icon="calendar-outline"
        value={formatter.formatShortDate(value, toCalendarDate(clock.getNow()))}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      {isOpen && isDatePickerDialog && picker}
      {isOpen && !isDatePickerDialog && (
        <Sheet title={fieldProps.label} onClose={closePicker}>
          {picker}
        </Sheet>
      )}
    </>
  );
}
