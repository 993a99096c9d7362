import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title?: string;
  body?: string;
  /** Without an icon the Siteslip mark is drawn. */
  icon?: IconName;
  /** Leaves the picture out on a short screen, where a list's filters and floating button take its room. */
  isInList?: boolean;
}

function Picture({ icon, isSmall }: { icon?: IconName; isSmall: boolean }): ReactNode {
  if (!icon) return <Mark size={isSmall ? 120 : 164} />;
  return (
    <View
      className={`items-center justify-center rounded-full bg-surface-muted ${isSmall ? 'h-16 w-16' : 'h-24 w-24'}`}
    >
      <Icon name={icon} size={isSmall ? 30 : 42} />
    </View>
  );
}

/** A centred picture and message for empty, missing and failed content. `children` are its buttons. */
export function EmptyState({ title, body, icon, isInList, children }: EmptyStateProps): ReactNode {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const isPictureHidden = isShortScreen && (isInList || isLargeText);
  return (
    <View className={`grow items-center justify-center ${isShortScreen ? 'px-2 py-3' : 'px-6 py-8'}`}>
      {!isPictureHidden && <Picture icon={icon} isSmall={isShortScreen} />}
      <View className={`gap-1 ${isShortScreen ? 'mt-3' : 'mt-5'}`}>
        {title ? (
          <Text role="heading" size="title" weight="bold" className="text-center">
            {title}
          </Text>
        ) : null}
        {body ? (
          <Text color="textMuted" className="text-center">
            {body}
          </Text>
        ) : null}
      </View>
      {children ? <View className={`w-full max-w-80 gap-3 ${isShortScreen ? 'mt-4' : 'mt-6'}`}>{children}</View> : null}
    </View>
  );
}
