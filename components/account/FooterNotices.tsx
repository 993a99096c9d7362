import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_RATIO = 1 / 3;

/** Banners above a pinned button. With large text they scroll, so that the button stays on screen. */
export function FooterNotices({ children }: PropsWithChildren): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <ScrollView style={{ maxHeight: height * MAX_HEIGHT_RATIO }} contentContainerClassName="gap-2">
      {children}
    </ScrollView>
  );
}
