import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';

const FONT_SIZES = { display: 30, title: 22, body: 16 };
/** The mean width of a bold amount's characters, rounded up. */
const CHARACTER_WIDTH_EM = 0.6;
/** The page margin, border and padding on both sides of a card's content. */
const CARD_INSET = 66;

/** An amount in a card. It is as large as `maxSize` and the phone's text size allow without breaking the line. */
export function FigureText({ text, maxSize }: { text: string; maxSize: 'display' | 'title' }): ReactNode {
  const { width } = useWindowDimensions();
  const fittingFontSize = (width - CARD_INSET) / (text.length * CHARACTER_WIDTH_EM);
  const size = ([maxSize, 'title'] as const).find((name) => FONT_SIZES[name] <= fittingFontSize) ?? 'body';
  const maxFontScale = Math.min(Math.max(fittingFontSize / FONT_SIZES[size], 1), LIMITED_FONT_SCALE);
  return (
    <Text size={size} weight="bold" isNumeric maxFontSizeMultiplier={maxFontScale}>
      {text}
    </Text>
  );
}
