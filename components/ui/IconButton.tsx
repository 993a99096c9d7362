import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, color, size = 24, isDisabled, onPress }: IconButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={`h-12 w-12 items-center justify-center rounded-full active:bg-surface-muted ${isDisabled ? 'opacity-30' : ''}`}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}
