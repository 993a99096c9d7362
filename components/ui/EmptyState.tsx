import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Mark } from './Mark';
import { Text } from './Text';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  body?: string;
  /** Without an icon the Siteslip mark is drawn. */
  icon?: IconName;
}

/** A centred picture and message for empty, missing and failed content. `children` are its buttons. */
export function EmptyState({ title, body, icon, children }: EmptyStateProps): ReactNode {
  return (
    <View className="grow items-center justify-center px-6 py-8">
      {icon ? (
        <View className="h-24 w-24 items-center justify-center rounded-full bg-surface-muted">
          <Icon name={icon} size={42} />
        </View>
      ) : (
        <Mark size={164} />
      )}
      <Text role="heading" size="title" weight="bold" className="mt-5 text-center">
        {title}
      </Text>
      {body ? (
        <Text color="textMuted" className="mt-1 text-center">
          {body}
        </Text>
      ) : null}
      {children ? <View className="mt-6 w-full max-w-80 gap-3">{children}</View> : null}
    </View>
  );
}
