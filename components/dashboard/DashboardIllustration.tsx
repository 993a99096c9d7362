import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';

const BARS = [
  { paidHeight: 34, outstandingHeight: 0 },
  { paidHeight: 52, outstandingHeight: 0 },
  { paidHeight: 44, outstandingHeight: 0 },
  { paidHeight: 74, outstandingHeight: 0 },
  { paidHeight: 66, outstandingHeight: 18 },
  { paidHeight: 62, outstandingHeight: 42 },
];
const SHORT_SCREEN_BAR_SCALE = 0.5;

/** The revenue card drawn in shapes. */
export function DashboardIllustration(): ReactNode {
  const barScale = useIsShortScreen() ? SHORT_SCREEN_BAR_SCALE : 1;
  return (
    <Card className="gap-2 p-4">
      <View className="h-2 w-20 rounded-full bg-border" />
      <View className="h-4 w-32 rounded-full bg-text-muted/50" />
      <View className="mt-2 flex-row items-end gap-2.5">
        {BARS.map(({ paidHeight, outstandingHeight }) => (
          <View key={paidHeight} className="flex-1 overflow-hidden rounded-md">
            <View className="bg-accent" style={{ height: outstandingHeight * barScale }} />
            <View className="bg-primary" style={{ height: paidHeight * barScale }} />
          </View>
        ))}
      </View>
    </Card>
  );
}
