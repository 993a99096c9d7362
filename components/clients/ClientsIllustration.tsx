import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const ROWS = [
  { nameWidth: '85%', hasBadge: true },
  { nameWidth: '70%', hasBadge: true },
  { nameWidth: '60%', hasBadge: false },
] as const;

/** A client list drawn in shapes. */
export function ClientsIllustration(): ReactNode {
  const rows = useIsShortScreen() ? ROWS.slice(1) : ROWS;
  return (
    <RowGroup>
      {rows.map(({ nameWidth, hasBadge }) => (
        <View key={nameWidth} className="flex-row items-center gap-3 px-4 py-3">
          <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-muted">
            <Icon name="person" size={17} />
          </View>
          <View className="flex-1 gap-2">
            <View className="h-2.5 rounded-full bg-primary" style={{ width: nameWidth }} />
            <View className="h-2 w-12 rounded-full bg-border" />
          </View>
          {hasBadge && <View className="h-4 w-11 rounded-full bg-accent" />}
        </View>
      ))}
    </RowGroup>
  );
}
