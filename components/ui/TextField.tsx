import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { FieldMessage, getFieldClassName, getRowIndentClassName } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { SheetContentContext } from './SheetScrollView';
import { MAX_FONT_SCALE, Text } from './Text';
import { useColors } from './theme';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Marks the field as invalid but leaves the message to the parent, for narrow fields that share a row. */
  isMessageHidden?: boolean;
  /** A unit or symbol after the text, such as `%`. */
  suffix?: string;
  /** Draws the field as a row of a `RowGroup`, with this icon and no frame of its own. */
  rowIcon?: IconName;
  ref?: Ref<TextInput>;
}

const NUMBER_PADS: TextInputProps['keyboardType'][] = ['decimal-pad', 'number-pad', 'phone-pad'];

/** A text input with its label inside the frame and its error beneath. `className` lays out the whole field. */
export function TextField({
  label,
  error,
  hint,
  isMessageHidden,
  suffix,
  rowIcon,
  className,
  ref,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const rowClassName = `min-h-14 py-2 pr-3 ${getRowIndentClassName(isLargeText)}`;
  const inputRef = useRef<TextInput>(null);
  const fieldRef = useRef<View>(null);
  const sheetContent = useContext(SheetContentContext);
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = (sheetContent ? BottomSheetTextInput : TextInput) as typeof TextInput;
  // iOS number pads have no return key; this label adds one above the pad.
  const returnKeyLabel = inputProps.returnKeyType === 'next' ? t('common.next') : t('common.done');
  const frameClassName = getFieldClassName({ hasError: Boolean(error), isFocused });
  // An empty field shows its label at the size of its text. A narrow field and large text have no room for that.
  const isEmpty = inputProps.value === '' && !inputProps.placeholder;
  const isLabelResting = isEmpty && !isFocused && !isMessageHidden && !isLargeText;
  const labelColor = isFocused ? 'primary' : 'textMuted';

  useImperativeHandle(ref, () => inputRef.current as TextInput);

  useEffect(() => {
    if (isFocused && fieldRef.current) return sheetContent?.keepFieldVisible(fieldRef.current);
  }, [isFocused, sheetContent]);

  return (
    <View ref={fieldRef} className={className}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={() => inputRef.current?.focus()}
        className={`justify-center ${rowIcon ? rowClassName : `px-3.5 py-2 ${frameClassName}`}`}
      >
        {rowIcon && !isLargeText && (
          <View className="absolute left-4 top-4">
            <Icon name={rowIcon} color={error ? 'danger' : 'primary'} />
          </View>
        )}
        <Text aria-hidden size={isLabelResting ? 'body' : 'caption'} color={error ? 'danger' : labelColor}>
          {label}
        </Text>
        <View className={`flex-row items-center gap-1 ${isLabelResting ? 'absolute inset-0' : ''}`}>
          <Input
            ref={inputRef}
            aria-label={label}
            accessibilityHint={error ?? hint}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            // While this is set, Android also selects the text when the focused field is resized, and the next key replaces it.
            selectTextOnFocus={selectTextOnFocus && !isFocused}
            cursorColor={colors.primary}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            inputAccessoryViewButtonLabel={NUMBER_PADS.includes(inputProps.keyboardType) ? returnKeyLabel : undefined}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            className={`min-h-[22px] min-w-0 flex-1 p-0 font-inter text-[16px] text-text outline-none placeholder:text-text-muted ${isLargeText ? 'max-h-64' : 'max-h-40'}`}
            {...inputProps}
          />
          {suffix && !isLabelResting ? (
            <Text aria-hidden color="textMuted">
              {suffix}
            </Text>
          ) : null}
        </View>
      </Pressable>
      {!isMessageHidden && <FieldMessage error={error} hint={hint} isInRow={Boolean(rowIcon)} />}
    </View>
  );
}
