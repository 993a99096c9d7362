import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

const VARIANTS = {
  primary: { className: 'min-h-[54px] bg-primary px-4', color: 'onPrimary' },
  secondary: { className: 'min-h-[54px] bg-surface-muted px-4', color: 'text' },
  accent: { className: 'min-h-[54px] bg-accent px-4', color: 'onAccent' },
  danger: { className: 'min-h-[54px] bg-danger-muted px-4', color: 'danger' },
  plain: { className: 'min-h-12 min-w-12 px-3', color: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  /** For a `label` that is ambiguous without the content around it. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  /** For layout only, such as `flex-1`. */
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibilityLabel = label,
  variant = 'primary',
  icon,
  isBusy,
  isDisabled,
  className = '',
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${variantClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text weight="semibold" color={color} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
