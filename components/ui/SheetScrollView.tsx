import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { createContext, useCallback, useMemo, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const HEADER_INDICES = [0];

interface SheetContent {
  /** Keeps `field` clear of the keyboard and the footer until the returned function is called. */
  keepFieldVisible(field: View): () => void;
}

/** Null outside the content of a sheet. */
export const SheetContentContext = createContext<SheetContent | null>(null);

interface SheetScrollViewProps extends PropsWithChildren {
  /** Stays at the top while `children` scroll. */
  header: ReactNode;
  hasFooter: boolean;
  onOverflowChange(isOverflowing: boolean): void;
}

/** A sheet's scrolling content. The library shortens it for the keyboard, but does not scroll to the focused field. */
export function SheetScrollView({ header, hasFooter, onOverflowChange, children }: SheetScrollViewProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const focusedFieldRef = useRef<View>(null);
  const heightsRef = useRef({ viewport: Infinity, content: 0 });

  function updateHeights(changes: Partial<typeof heightsRef.current>): void {
    const { viewport, content } = Object.assign(heightsRef.current, changes);
    // The two are rounded to pixels separately.
    onOverflowChange(content - viewport > 1);
  }

  // Puts the field just under the header. The scroll view clamps the offset, so content that fits stays still.
  const scrollToFocusedField = useCallback(() => {
    if (!contentRef.current) return;
    focusedFieldRef.current?.measureLayout(contentRef.current, (_left, top) => scrollRef.current?.scrollTo({ y: top }));
  }, []);

  const sheetContent = useMemo(
    (): SheetContent => ({
      keepFieldVisible(field) {
        focusedFieldRef.current = field;
        scrollToFocusedField();
        return () => {
          if (focusedFieldRef.current === field) focusedFieldRef.current = null;
        };
      },
    }),
    [scrollToFocusedField],
  );

  return (
    <BottomSheetScrollView
      ref={scrollRef}
      // Without a footer, the adjustment would add the library's placeholder height of -999.
      enableFooterMarginAdjustment={hasFooter}
      keyboardShouldPersistTaps="handled"
      stickyHeaderIndices={HEADER_INDICES}
      onContentSizeChange={(_width, height) => updateHeights({ content: height })}
      onLayout={(event) => {
        updateHeights({ viewport: event.nativeEvent.layout.height });
        scrollToFocusedField();
      }}
    >
      <View className="bg-background px-4 pb-3">{header}</View>
      <View ref={contentRef} className="gap-3 px-4" style={{ paddingBottom: hasFooter ? 0 : Math.max(bottom, 16) }}>
        <SheetContentContext value={sheetContent}>{children}</SheetContentContext>
      </View>
    </BottomSheetScrollView>
  );
}
