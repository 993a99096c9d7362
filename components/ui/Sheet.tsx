import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useContext, useEffect, useId, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocalization } from '@/context/LocalizationContext';
import { useBackButton } from '@/hooks/useBackButton';

import { InsideSheetContext, OpenSheetIdsContext, RegisterSheetContext } from './SheetHost';
import { FooterContext, SheetBackground, SheetFooter, SheetHandle } from './SheetParts';
import { Text } from './Text';

const TRANSITION_MS = 200;
const TOP_GAP = 12;
const FULL_HEIGHT = ['100%'];

export interface SheetProps extends PropsWithChildren {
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
  const insets = useSafeAreaInsets();
  const registerSheet = useContext(RegisterSheetContext);
  const sheetId = useId();
  // Only the top sheet answers the back button and is read by screen readers.
  const isCovered = useContext(OpenSheetIdsContext).slice(0, -1).includes(sheetId);

  useEffect(() => registerSheet(sheetId), [registerSheet, sheetId]);
  useEffect(() => Keyboard.dismiss(), []);
  useBackButton(onClose, !isCovered);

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
        <FooterContext value={footer}>
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            topInset={insets.top + TOP_GAP}
            snapPoints={isFullHeight ? FULL_HEIGHT : undefined}
            enableDynamicSizing={!isFullHeight}
            enablePanDownToClose={canSwipeToClose}
            keyboardBlurBehavior="restore"
            backgroundComponent={SheetBackground}
            handleComponent={SheetHandle}
            footerComponent={footer ? SheetFooter : undefined}
            onChange={(index) => index === 0 && onOpened?.()}
            onClose={onClose}
          >
            {/* Without a footer, the adjustment would add the library's placeholder height of -999. */}
            <BottomSheetScrollView enableFooterMarginAdjustment={Boolean(footer)} keyboardShouldPersistTaps="handled">
              <View className="gap-3 px-4" style={{ paddingBottom: footer ? 0 : Math.max(insets.bottom, 16) }}>
                <View className="flex-row items-center justify-between gap-3">
                  <Text role="heading" size="title" weight="bold" className="shrink">
                    {title}
                  </Text>
                  {titleAccessory}
                </View>
                <InsideSheetContext value>{children}</InsideSheetContext>
              </View>
            </BottomSheetScrollView>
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
  if (!useIsFocused()) return null;
  return (
    <Portal>
      <SheetOverlay {...props} />
    </Portal>
  );
}
