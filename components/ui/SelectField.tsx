import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { FieldMessage, getFieldClassName } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text } from './Text';

export interface SelectFieldProps {
  label: string;
  value: string;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** For fields that share a row: leaves the icon out, and grows from the width of its text. */
  isCompact?: boolean;
  maxFontSizeMultiplier?: number;
  onPress(): void;
}

/** A field that shows its value and opens a picker. */
export function SelectField({
  label,
  value,
  error,
  hint,
  icon = 'chevron-down',
  isCompact,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  onPress,
}: SelectFieldProps): ReactNode {
  return (
    <View className={isCompact ? 'grow' : undefined}>
      <Pressable
        role="button"
        aria-label={`${label}, ${value}`}
        onPress={onPress}
        className={`flex-row items-center justify-between gap-2 py-2 active:bg-surface-muted ${isCompact ? 'px-3' : 'px-3.5'} ${getFieldClassName({ hasError: Boolean(error) })}`}
      >
        <View className="shrink">
          <Text size="caption" color={error ? 'danger' : 'textMuted'} maxFontSizeMultiplier={maxFontSizeMultiplier}>
            {label}
          </Text>
          <Text maxFontSizeMultiplier={maxFontSizeMultiplier}>{value}</Text>
        </View>
        {!isCompact && <Icon name={icon} size={18} color="textMuted" />}
      </Pressable>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}
