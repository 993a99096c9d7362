import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';

/** A muted heading above a card or a group of fields. */
export function Section({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View className="gap-3">
      <Text role="heading" size="label" weight="semibold" color="textMuted" className="-mb-0.5 mt-1.5 px-1">
        {title}
      </Text>
      {children}
    </View>
  );
}

interface DisclosureProps {
  title: string;
  isExpanded: boolean;
  onToggle(): void;
}

/** The heading of a collapsible group. */
export function DisclosureHeader({ title, isExpanded, onToggle }: DisclosureProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-expanded={isExpanded}
      onPress={onToggle}
      className="min-h-12 flex-row items-center justify-between gap-2 px-1 active:opacity-60"
    >
      <Text size="label" weight="semibold" color="textMuted" className="shrink">
        {title}
      </Text>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="textMuted" />
    </Pressable>
  );
}

/** Optional fields under a heading. The form expands it when one of them has an error. */
export function CollapsibleSection({ children, ...headerProps }: PropsWithChildren<DisclosureProps>): ReactNode {
  return (
    <View>
      <DisclosureHeader {...headerProps} />
      {headerProps.isExpanded && <View className="gap-3">{children}</View>}
    </View>
  );
}
