import BottomSheet from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import {
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  Pressable,
  StyleSheet,
  useWindowDimensions,
  View,
  type Text as NativeText,
} from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/context/LocalizationContext';
import { useBackButton } from '@/hooks/useBackButton';

import { OpenSheetIdsContext, RegisterSheetContext } from './SheetHost';
import { FooterContext, SheetBackground, SheetFooter, SheetHandle } from './SheetParts';
import { SheetScrollView } from './SheetScrollView';
import { PINNED_FONT_SCALE, Text } from './Text';

const TRANSITION_MS = 200;
const TOP_GAP = 12;
const FULL_HEIGHT = ['100%'];
// The sheet follows only vertical drags. On Android it would otherwise take sideways ones from a row of chips.
const DRAG_THRESHOLD: [number, number] = [-10, 10];

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Drawn at the end of the title's row. */
  titleAccessory?: ReactNode;
  /** Buttons that stay pinned while the content scrolls, and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height instead of fitting the content, for lists that are filtered. */
  isFullHeight?: boolean;
  /** Turn it off when `onClose` may keep the sheet open, such as to ask about unsaved text. */
  canSwipeToClose?: boolean;
  /** Called when the sheet has finished rising. Focus a field here rather than with `autoFocus`. */
  onOpened?(): void;
  /** Called on a swipe down, a press outside and Android's back button. Close the sheet by unmounting it. */
  onClose(): void;
}

function SheetOverlay({
  title,
  titleAccessory,
  footer,
  isFullHeight,
  canSwipeToClose = true,
  onOpened,
  onClose,
  children,
}: SheetProps): ReactNode {
  const { t } = useLocalization();
  const topInset = useSafeAreaInsets().top + TOP_GAP;
  const { height } = useWindowDimensions();
  const registerSheet = useContext(RegisterSheetContext);
  const sheetId = useId();
  const titleRef = useRef<NativeText>(null);
  const [isOverflowing, setIsOverflowing] = useState(false);
  // Only the top sheet answers the back button and is read by screen readers.
  const isCovered = useContext(OpenSheetIdsContext).slice(0, -1).includes(sheetId);

  useLayoutEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose, !isCovered);

  function handleOpened(): void {
    // A sheet is not a native modal, so screen readers do not move to it by themselves.
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    onOpened?.();
  }

  const header = (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text
        ref={titleRef}
        accessible
        role="heading"
        size="title"
        weight="bold"
        maxFontSizeMultiplier={PINNED_FONT_SCALE}
        className="shrink"
      >
        {title}
      </Text>
      {titleAccessory}
    </View>
  );

  return (
    <View
      role="dialog"
      aria-modal={!isCovered}
      aria-hidden={isCovered}
      collapsable={false}
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View
        entering={FadeIn.duration(TRANSITION_MS)}
        exiting={FadeOut.duration(TRANSITION_MS)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable role="button" aria-label={t('common.close')} onPress={onClose} className="flex-1 bg-black/50" />
      </Animated.View>
      <Animated.View
        exiting={SlideOutDown.duration(TRANSITION_MS)}
        pointerEvents="box-none"
        style={StyleSheet.absoluteFill}
      >
        <FooterContext value={{ footer, isOverflowing }}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={topInset}
            // When the window is resized, the library ignores a move to position 0, so the sheet stops 1 pt short of it.
            maxDynamicContentSize={height - topInset - 1}
            snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
            enableDynamicSizing={!isFullHeight}
            enablePanDownToClose={canSwipeToClose}
            activeOffsetY={DRAG_THRESHOLD}
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onChange={(index) => index === 0 && handleOpened()}
            onClose={onClose}
          >
            <SheetScrollView header={header} hasFooter={Boolean(footer)} onOverflowChange={setIsOverflowing}>
              {children}
            </SheetScrollView>
          </BottomSheet>
        </FooterContext>
      </Animated.View>
    </View>
  );
}

/**
 * A bottom sheet that is open while it is mounted: `{isOpen && <Sheet … />}`.
 * Its content is drawn by `SheetHost`, so contexts of the screen do not reach it, and the state
 * of a text input must live inside the content (a `FormField` does), or typing lags by a render.
 */
export function Sheet(props: SheetProps): ReactNode {
  // The portal's host matches unkeyed sheets by position, so the next sheet would inherit a closed one's state.
  const sheetKey = useId();
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetOverlay key={sheetKey} {...props} />
    </Portal>
  );
}
