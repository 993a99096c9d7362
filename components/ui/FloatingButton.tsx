import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon } from './Icon';
import { LIMITED_FONT_SCALE, Text } from './Text';
import { FLOATING_SHADOW } from './theme';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

/** A tab's "add" action, over the bottom right corner of its content. */
export function FloatingButton({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      style={FLOATING_SHADOW}
      className="absolute bottom-3 right-4 min-h-[54px] max-w-[90%] flex-row items-center gap-2 rounded-full bg-accent px-5 active:opacity-80"
    >
      <Icon name="add" color="onAccent" />
      <Text weight="semibold" color="onAccent" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
