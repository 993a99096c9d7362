import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { FieldMessage, getFieldClassName } from '@/components/ui/FieldFrame';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '@/domain/forms/signIn';

interface CodeFieldProps {
  code: string;
  error?: string;
  hint: string;
  onChange(code: string): void;
}

/** A box for each digit, under one invisible input, so that typing, paste and autofill work as in any field. */
export function CodeField({ code, error, hint, onChange }: CodeFieldProps): ReactNode {
  const { t } = useLocalization();
  return (
    <View>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`flex-1 items-center justify-center py-4 ${getFieldClassName({ hasError: Boolean(error), isFocused: index === code.length })}`}
            >
              <Text size="title" weight="bold" isNumeric>
                {code[index] ?? '\u00a0'}
              </Text>
            </View>
          ))}
        </View>
        {/* It has no maxLength, which would cut off a pasted code that holds spaces. */}
        <TextInput
          aria-label={t('auth.code.label')}
          accessibilityHint={error ?? hint}
          value={code}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          caretHidden
          selectionColor="transparent"
          onChangeText={(text) => onChange(extractSignInCode(text))}
          // iOS sends no touches to a view below 1% opacity, and some Android phones draw transparent text black.
          className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
