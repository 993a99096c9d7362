import { BottomSheetFooter, type BottomSheetBackgroundProps, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The library's own handle and background carry English accessibility labels.
export function SheetHandle(): ReactNode {
  return <View className="mb-3 mt-2.5 h-[5px] w-10 self-center rounded-full bg-border" />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} className="pointer-events-none rounded-t-bar border-t border-border bg-background" />;
}

export const FooterContext = createContext<{ footer: ReactNode; isOverflowing: boolean }>({
  footer: null,
  isOverflowing: false,
});

// A component defined inline would be remounted on each render, so the content arrives by context.
export function SheetFooter(props: BottomSheetFooterProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const { footer, isOverflowing } = useContext(FooterContext);
  // The keyboard covers the home indicator.
  const bottomInset = useKeyboardState((state) => state.isVisible) ? 0 : bottom;
  return (
    <BottomSheetFooter {...props}>
      <View
        testID="sheet-footer"
        // The line shows that more content lies under the footer.
        className={`gap-3 border-t bg-background px-4 pt-[11px] ${isOverflowing ? 'border-border' : 'border-background'}`}
        style={{ paddingBottom: Math.max(bottomInset, 12) }}
      >
        {footer}
      </View>
    </BottomSheetFooter>
  );
}
