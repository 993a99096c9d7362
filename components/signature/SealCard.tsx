import type { PropsWithChildren, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';

import { SealPaper } from './SealPaper';

/** The screen width that one row needs at the default text size. */
const MIN_ROW_WIDTH = 360;

/** `seal` on its paper, with its controls, `children`, beside it or, where they lack the width, under it. */
export function SealCard({ seal, children }: PropsWithChildren<{ seal: ReactNode }>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_ROW_WIDTH;
  return (
    <Card className={`items-center gap-3 p-3 ${isStacked ? '' : 'flex-row'}`}>
      <SealPaper>{seal}</SealPaper>
      <View className={`gap-2 ${isStacked ? 'self-stretch' : 'flex-1'}`}>{children}</View>
    </Card>
  );
}
