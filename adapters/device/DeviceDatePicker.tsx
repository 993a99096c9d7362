import DateTimePicker from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '../pickers';

export const IS_DATE_PICKER_DIALOG = Platform.OS === 'android';

export function DeviceDatePicker(props: DatePickerProps): ReactNode {
  // Android reopens the dialog whenever a callback's identity changes, so the callbacks are stable.
  const latestProps = useRef(props);
  useLayoutEffect(() => {
    latestProps.current = props;
  });
  const selectDate = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onSelect(formatISO(date, { representation: 'date' })),
    [],
  );
  const dismissDialog = useCallback(() => latestProps.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      display={IS_DATE_PICKER_DIALOG ? 'default' : 'inline'}
      value={parseISO(props.value)}
      minimumDate={props.minimumDate ? parseISO(props.minimumDate) : undefined}
      maximumDate={props.maximumDate ? parseISO(props.maximumDate) : undefined}
      locale={props.language}
      accessibilityLabel={props.accessibilityLabel}
      onValueChange={selectDate}
      onDismiss={dismissDialog}
    />
  );
}
