import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getInitials } from '@/domain/initials';

import { Text } from './Text';

/** A name's initials: a muted circle for a client, an accent square for the user's business. */
export function Avatar({ name, isBusiness }: { name: string; isBusiness?: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={`items-center justify-center ${isBusiness ? 'h-12 w-12 rounded-field bg-accent' : 'h-10 w-10 rounded-full bg-surface-muted'}`}
    >
      <Text size="detail" weight="bold" color={isBusiness ? 'onAccent' : 'primary'} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
