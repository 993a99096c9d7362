import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { LIMITED_FONT_SCALE, Text } from './Text';

/** Scrolls a `ChipGroup` so that the given x coordinate is in the middle of the screen. */
const CenterChipContext = createContext<(centerX: number) => void>(() => undefined);

interface ChipProps {
  label: string;
  /** Set on the options of a `ChipGroup`. Without it the chip is a plain button. */
  isSelected?: boolean;
  icon?: IconName;
  /** Replaces the label for screen readers, to say what the icon shows. */
  accessibilityLabel?: string;
  onPress(): void;
}

/** A 36 pt pill inside a 48 pt touch target. */
export function Chip({ label, isSelected, icon, accessibilityLabel, onPress }: ChipProps): ReactNode {
  const color = isSelected ? 'onPrimary' : 'text';
  const centerChip = useContext(CenterChipContext);
  const [centerX, setCenterX] = useState<number | null>(null);

  useEffect(() => {
    if (isSelected && centerX !== null) centerChip(centerX);
  }, [centerChip, centerX, isSelected]);

  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? label}
      onPress={onPress}
      onLayout={({ nativeEvent: { layout } }) => setCenterX(layout.x + layout.width / 2)}
      className="min-h-12 min-w-12 justify-center active:opacity-70"
    >
      <View
        className={`min-h-9 flex-row items-center justify-center gap-1.5 rounded-full px-3.5 py-1 ${isSelected ? 'bg-primary' : 'bg-surface-muted'}`}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text size="detail" weight="semibold" color={color} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/** A single choice among chips. It scrolls sideways, through the 16 pt page margin of its parent, to the selected chip. */
export function ChipGroup({ label, children }: PropsWithChildren<{ label: string }>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const centerChip = useCallback(
    (centerX: number) => scrollView.current?.scrollTo({ x: Math.max(centerX - width / 2, 0) }),
    [width],
  );
  return (
    <View role="radiogroup" aria-label={label} className="-mx-4">
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        <CenterChipContext value={centerChip}>{children}</CenterChipContext>
      </ScrollView>
    </View>
  );
}
