import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Text } from './Text';

export function getFieldClassName({ hasError, isFocused }: { hasError: boolean; isFocused?: boolean }): string {
  const idleBorder = isFocused ? 'border-primary' : 'border-border';
  return `min-h-14 rounded-field border bg-surface ${hasError ? 'border-danger' : idleBorder}`;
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
  useAnnouncement(error);
  if (!error && !hint) return null;
  return (
    <View className={isInRow ? '-mt-1.5 pb-2.5 pl-[50px] pr-3' : 'px-1 pt-1.5'}>
      <Text role={error ? 'alert' : undefined} size="label" color={error ? 'danger' : 'textMuted'}>
        {error ?? hint}
      </Text>
    </View>
  );
}
