import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { FigureText } from './FigureText';

interface FigureCardProps {
  label: string;
  value: string;
  link?: { hint: string; onPress(): void };
}

/** Takes half of a wrapping row, or all of it when `value` needs the width. */
export function FigureCard({ label, value, link }: FigureCardProps): ReactNode {
  const accessibilityLabel = `${label}, ${value}`;
  const content = (
    <>
      <View className="flex-row items-center justify-between gap-1">
        <Text size="detail" color="textMuted" className="shrink">
          {label}
        </Text>
        {link && <Icon name="chevron-forward" size={16} color="textMuted" />}
      </View>
      <FigureText text={value} maxSize="title" />
    </>
  );
  return (
    <Card className="min-w-[47%] max-w-full grow">
      {link ? (
        <Pressable
          role="button"
          aria-label={accessibilityLabel}
          accessibilityHint={link.hint}
          onPress={link.onPress}
          className="grow px-4 py-3.5 active:bg-surface-muted"
        >
          {content}
        </Pressable>
      ) : (
        <View accessible role="group" aria-label={accessibilityLabel} className="px-4 py-3.5">
          {content}
        </View>
      )}
    </Card>
  );
}
