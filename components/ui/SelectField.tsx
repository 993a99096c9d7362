import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { FieldMessage, getFieldClassName } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface SelectFieldProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  /** Null leaves the icon out, for narrow fields. */
  icon?: IconName | null;
  className?: string;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  label,
  value,
  error,
  hint,
  icon = 'chevron-down',
  className,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <View className={className}>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={onPress}
        className={`grow flex-row items-center gap-2 px-3.5 py-2 active:bg-surface-muted ${getFieldClassName({ hasError: Boolean(error) })}`}
      >
        <View className="flex-1">
          <Text size="caption" color={error ? 'danger' : 'textMuted'}>
            {label}
          </Text>
          <Text>{value}</Text>
        </View>
        {icon && <Icon name={icon} size={18} color="textMuted" />}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
