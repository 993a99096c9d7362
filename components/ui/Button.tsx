import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { useColors } from './theme';

const VARIANTS = {
  primary: { className: 'min-h-[54px] bg-primary', color: 'onPrimary' },
  secondary: { className: 'min-h-[54px] bg-surface-muted', color: 'text' },
  accent: { className: 'min-h-[54px] bg-accent', color: 'onAccent' },
  danger: { className: 'min-h-[54px] bg-danger-muted', color: 'danger' },
  plain: { className: 'min-h-12 min-w-12', color: 'primary' },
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
  /** Narrows the padding, for buttons that share a row. */
  isCompact?: boolean;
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
  isCompact,
  className = '',
  onPress,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { className: variantClassName, color } = VARIANTS[variant];
  const paddingClassName = isCompact ? 'px-2.5' : variant === 'plain' ? 'px-3' : 'px-4';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center gap-2 rounded-button py-2 active:opacity-70 ${variantClassName} ${paddingClassName} ${isDisabled ? 'opacity-40' : ''} ${className}`}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text weight="semibold" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  );
}
