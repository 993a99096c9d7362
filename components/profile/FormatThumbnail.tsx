import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { LIGHT_COLORS } from '@/components/ui/theme';
import type { FormatId } from '@/domain/formats';

type Block = [x: number, y: number, width: number, height: number, color: string];

const PAGE_WIDTH = 36;
const PAGE_HEIGHT = 48;
const { text: BLACK, primary: NAVY, accent: GOLD, surfaceMuted: CREAM } = LIGHT_COLORS;
const GREY = '#B4B4B4';
const LIGHT_GREY = '#E4E4E4';
const WHITE = '#FFFFFF';

function createRules(yValues: number[]): Block[] {
  return yValues.map((y) => [4, y, 28, 0.6, GREY]);
}

/** A ruled table from `top` to `bottom`, with a line every 4 pt. */
function createGrid(top: number, bottom: number): Block[] {
  const yValues = Array.from({ length: (bottom - top) / 4 + 1 }, (_, index) => top + index * 4);
  return [...createRules(yValues), ...[4, 18, 24, 31.4].map((x): Block => [x, top, 0.6, bottom - top, GREY])];
}

const BLOCKS: Record<FormatId, Block[]> = {
  intl_classic: [
    [4, 5, 9, 1.5, BLACK],
    [4, 8, 7, 1, GREY],
    [20, 5, 12, 3, BLACK],
    [4, 19, 28, 1, BLACK],
    ...createRules([24, 29, 34]),
    [22, 39, 10, 2, BLACK],
  ],
  intl_modern: [
    [0, 0, PAGE_WIDTH, 14, NAVY],
    [4, 4.5, 5, 5, GOLD],
    [19, 5.5, 13, 3, WHITE],
    [4, 19, 28, 3.5, CREAM],
    ...createRules([27, 32]),
    [20, 38, 12, 4, CREAM],
  ],
  intl_compact: [
    [4, 4, 11, 2, BLACK],
    [25, 4, 7, 1.5, BLACK],
    [4, 10, 28, 0.8, BLACK],
    ...[13, 18, 23, 28, 33].map((y): Block => [4, y, 28, 2.5, LIGHT_GREY]),
    [23, 40, 9, 2, BLACK],
  ],
  jp_mitsumori_seikyu: [
    [12, 5, 12, 3, BLACK],
    [4, 12, 12, 1.5, BLACK],
    [24, 12, 8, 1, GREY],
    [4, 19, 28, 4, LIGHT_GREY],
    ...createGrid(19, 43),
  ],
  jp_qualified_invoice: [
    [4, 4, 28, 5, NAVY],
    [4, 12, 12, 1.5, BLACK],
    ...createGrid(18, 34),
    [4, 18, 28, 4, NAVY],
    [4, 38, 14, 2.5, NAVY],
    [22, 38, 10, 2.5, NAVY],
  ],
  jp_simple: [
    [4, 5, 11, 3, BLACK],
    [4, 13, 28, 8, LIGHT_GREY],
    [6, 16, 9, 2, BLACK],
    [4, 26, 28, 0.8, BLACK],
    ...createRules([31, 36]),
    [23, 40, 9, 2, BLACK],
  ],
};

/** The layout of a format's first page, drawn in blocks. It is dark on white in both appearances, as a document is. */
export function FormatThumbnail({ formatId }: { formatId: FormatId }): ReactNode {
  return (
    <View aria-hidden className="overflow-hidden rounded border border-text-muted/40 bg-white">
      <Svg width={PAGE_WIDTH} height={PAGE_HEIGHT}>
        {BLOCKS[formatId].map(([x, y, width, height, color], index) => (
          <Rect key={index} x={x} y={y} width={width} height={height} fill={color} />
        ))}
      </Svg>
    </View>
  );
}
