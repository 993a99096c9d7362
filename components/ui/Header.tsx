import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { goBack } from '@/hooks/navigation';

import { IconButton } from './IconButton';
import { PINNED_FONT_SCALE, Text } from './Text';

const ICON_BUTTON_WIDTH = 48;

interface HeaderProps {
  title?: string;
  /** `back` for a screen that was pushed, `close` for a form or an offer. */
  exit?: 'back' | 'close';
  /** An `IconButton` or a plain `Button`. */
  action?: ReactNode;
  onExit?(): void;
}

/** The top bar of a stack screen. */
export function Header({ title, exit = 'back', action, onExit = goBack }: HeaderProps): ReactNode {
  const { t } = useLocalization();
  const [actionWidth, setActionWidth] = useState(ICON_BUTTON_WIDTH);
  return (
    <View className="min-h-14 flex-row items-center px-1">
      {/* Grows to the action's width, which centres the title, as far as the title leaves room. */}
      <View className="w-12 min-w-12 grow-[1000] items-start" style={{ maxWidth: actionWidth }}>
        <IconButton
          icon={exit === 'back' ? 'chevron-back' : 'close'}
          color="text"
          label={t(`common.${exit}`)}
          onPress={onExit}
        />
      </View>
      {title ? (
        <Text
          role="heading"
          weight="semibold"
          numberOfLines={2}
          maxFontSizeMultiplier={PINNED_FONT_SCALE}
          className="shrink grow text-center"
        >
          {title}
        </Text>
      ) : null}
      <View className="ml-auto min-w-12 items-end" onLayout={(event) => setActionWidth(event.nativeEvent.layout.width)}>
        {action}
      </View>
    </View>
  );
}

/** The large title of a tab, with a badge or a chip at its end. */
export function TabHeader({ title, accessory }: { title: string; accessory?: ReactNode }): ReactNode {
  return (
    <View className="min-h-16 flex-row flex-wrap content-center items-center justify-between gap-x-3 gap-y-1 px-4 py-2">
      <Text role="heading" size="display" weight="bold" maxFontSizeMultiplier={PINNED_FONT_SCALE}>
        {title}
      </Text>
      {accessory}
    </View>
  );
}
