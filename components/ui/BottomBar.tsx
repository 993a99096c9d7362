import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The bar that holds a screen's primary action, clear of the home indicator. */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <View className="gap-2 border-t border-border bg-surface px-4 pt-3" style={{ paddingBottom: bottom + 12 }}>
      {children}
    </View>
  );
}
