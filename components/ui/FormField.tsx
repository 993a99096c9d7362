import type { ReactNode } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { useIssueText } from '@/hooks/useIssueText';

import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues> extends Omit<TextFieldProps, 'value' | 'error' | 'ref'> {
  control: Control<Values, unknown, FieldValues>;
  name: FieldPathByValue<Values, string>;
  /** Makes the return key a Next key. Pass `() => form.setFocus('nextField')`. */
  onNext?(): void;
  /** For text without line breaks that can be longer than the field is wide, such as a name. It needs `onNext` or a `submitBehavior`. */
  isWrapping?: boolean;
}

/** A `TextField` bound to a react-hook-form value. Only this field renders again on a keystroke. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  onNext,
  isWrapping,
  onChangeText,
  ...fieldProps
}: FormFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={useIssueText(fieldState.error?.message)}
      onBlur={onBlur}
      multiline={isWrapping}
      onChangeText={(typedText) => {
        // A multiline input keeps the line breaks of pasted text.
        const text = isWrapping ? typedText.replace(/[\r\n]+/g, ' ') : typedText;
        onChange(text);
        onChangeText?.(text);
      }}
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...fieldProps}
    />
  );
}
