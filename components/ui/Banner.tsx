import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useLocalization } from '@/context/LocalizationContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { TONES, type Tone } from './Badge';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { MAX_FONT_SCALE, PINNED_FONT_SCALE, Text } from './Text';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Has screen readers speak the text when it appears. On by default for the `danger` tone. */
  isAnnounced?: boolean;
  /** For a banner outside the scrolling content, which must leave that content room with large text. */
  isPinned?: boolean;
  action?: { label: string; onPress(): void };
  onDismiss?(): void;
}

/** A notice inside a screen's content, with an optional way forward. */
export function Banner({
  text,
  tone = 'info',
  icon = 'information-circle',
  isAnnounced = tone === 'danger',
  isPinned,
  action,
  onDismiss,
}: BannerProps): ReactNode {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  const { className, color } = TONES[tone];
  const maxFontScale = isPinned ? PINNED_FONT_SCALE : MAX_FONT_SCALE;
  useAnnouncement(isAnnounced ? text : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`flex-row gap-2.5 rounded-field pl-3.5 ${onDismiss ? '' : 'pr-3.5'} ${className}`}
    >
      {!isLargeText && (
        <View className="pt-3.5">
          <Icon name={icon} size={20} color={color} />
        </View>
      )}
      <View className={`flex-1 items-start pt-3.5 ${action && !isLargeText ? '' : 'pb-3.5'}`}>
        <Text size="detail" color={color} maxFontSizeMultiplier={maxFontScale}>
          {text}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={action.onPress}
            className={`min-h-12 min-w-12 justify-center active:opacity-60 ${isLargeText ? 'mt-1' : '-mt-1.5'}`}
          >
            <Text size="detail" weight="bold" color={color} maxFontSizeMultiplier={maxFontScale} className="underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && <IconButton icon="close" size={20} color={color} label={t('common.close')} onPress={onDismiss} />}
    </View>
  );
}
