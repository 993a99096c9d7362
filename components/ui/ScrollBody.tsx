import { useState, type PropsWithChildren, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar } from './BottomBar';

// Leaves room for a field's frame and error message below the caret.
const CARET_CLEARANCE = 48;

interface ScrollBodyProps extends PropsWithChildren {
  /** The screen's primary action. It is pinned to the bottom and rides above the keyboard. */
  footer?: ReactNode;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/** A screen's scrolling content, with the page margin and gaps. It keeps the focused field visible. */
export function ScrollBody({ footer, ref, children }: ScrollBodyProps): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        ref={ref}
        bottomOffset={Math.max(footerHeight - bottom, 0) + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="grow"
      >
        <View className="grow gap-3 px-4 pt-1" style={{ paddingBottom: 16 + (footer ? 0 : bottom) }}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottom }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <BottomBar>{footer}</BottomBar>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}
