import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface RowProps extends Pick<PressableProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  title: string;
  subtitle?: string | null;
  /** Cuts a longer subtitle short. */
  maxSubtitleLineCount?: number;
  /** Muted text at the end of the row, such as a setting's current value. It moves under a title that leaves no room. */
  value?: string | null;
  icon?: IconName;
  /** Replaces the icon, for an avatar or a tile. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays at the row's end with large text, where `trailing` can wrap. */
  trailingIcon?: IconName;
  hasChevron?: boolean;
  isEmphasized?: boolean;
  isDestructive?: boolean;
  onPress?(): void;
}

const ROW_CLASSES = 'min-h-[52px] flex-row items-center gap-3 px-4 py-3';

/**
 * A row of a `RowGroup` or a list. With `onPress` it is a button named by its text.
 * Large text needs the row's width, so the icon is left out and `trailing` can wrap.
 */
export function Row({
  title,
  subtitle,
  maxSubtitleLineCount,
  value,
  icon,
  leading,
  trailing,
  trailingIcon,
  hasChevron,
  isEmphasized,
  isDestructive,
  onPress,
  ...accessibilityProps
}: RowProps): ReactNode {
  const isLargeText = useIsLargeText();
  const content = (
    <>
      {!isLargeText && (leading ?? (icon && <Icon name={icon} color={isDestructive ? 'danger' : 'primary'} />))}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="max-w-full">
          <Text weight={isEmphasized ? 'semibold' : 'regular'} color={isDestructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {subtitle ? (
            <Text size="detail" color="textMuted" numberOfLines={maxSubtitleLineCount}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text size="detail" color="textMuted" className="max-w-full">
            {value}
          </Text>
        ) : null}
        {isLargeText && trailing}
      </View>
      {!isLargeText && trailing}
      {trailingIcon && <Icon name={trailingIcon} />}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  if (!onPress) return <View className={ROW_CLASSES}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${ROW_CLASSES} active:bg-surface-muted`}
      {...accessibilityProps}
    >
      {content}
    </Pressable>
  );
}
