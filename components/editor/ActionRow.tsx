import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';

/** A row of a card that adds something, in the colour of a link. */
export function ActionRow({ label, icon, onPress }: { label: string; icon: IconName; onPress(): void }): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-3 active:bg-surface-muted"
    >
      <Icon name={icon} />
      <Text weight="semibold" color="primary" maxFontSizeMultiplier={LIMITED_FONT_SCALE} className="shrink">
        {label}
      </Text>
    </Pressable>
  );
}
