import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Text } from './Text';

export function getFieldClassName({ hasError, isFocused }: { hasError: boolean; isFocused?: boolean }): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-border';
  return `min-h-14 rounded-field border bg-surface ${hasError ? 'border-danger' : idleBorder}`;
}

/** The indent of a field in a `RowGroup`. Large text needs the width that the row's icon would take. */
export function getRowIndentClassName(isLargeText: boolean): string {
  return isLargeText ? 'pl-4' : 'pl-[50px]';
}

/** The error under a field, or else its hint. */
export function FieldMessage({
  error,
  hint,
  isInRow,
}: {
  error?: string;
  hint?: string;
  isInRow?: boolean;
}): ReactNode {
  const isLargeText = useIsLargeText();
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View className={isInRow ? `-mt-1.5 pb-2.5 pr-3 ${getRowIndentClassName(isLargeText)}` : 'px-1 pt-1.5'}>
      <Text role={error ? 'alert' : undefined} size="label" color={error ? 'danger' : 'textMuted'}>
        {error ?? hint}
      </Text>
    </View>
  );
}
