import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { LIMITED_FONT_SCALE, Text } from './Text';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string; accessibilityLabel?: string }[];
  value: Value;
  /** For layout only. */
  className?: string;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  className = '',
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className={`flex-row rounded-field bg-surface-muted ${className}`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.accessibilityLabel ?? option.label}
            onPress={() => onChange(option.value)}
            className="min-h-12 min-w-12 flex-1 p-[3px] active:opacity-70"
          >
            <View className={`grow items-center justify-center rounded-xl px-1 ${isSelected ? 'bg-surface' : ''}`}>
              <Text
                size="detail"
                weight="semibold"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}
