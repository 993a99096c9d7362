import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';

/** An icon on a rounded square, at the start of a row. */
export function Tile({ icon }: { icon: IconName }): ReactNode {
  return (
    <View className="h-10 w-10 items-center justify-center rounded-xl bg-surface-muted">
      <Icon name={icon} size={20} />
    </View>
  );
}
