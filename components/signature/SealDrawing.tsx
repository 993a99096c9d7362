import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import { useLocalization } from '@/context/LocalizationContext';
import type { SealShape } from '@/domain/forms/seal';
import { layOutSeal, type SealLayout } from '@/templates/sealLayout';

const VERMILION = '#CE2B24';
/** A diamond between two rules, centred on the origin. */
const ORNAMENT_PATH = 'M0 -3.5L3.5 0L0 3.5L-3.5 0ZM-20 -0.6H-7V0.6H-20ZM7 -0.6H20V0.6H7Z';
const COLUMN_FONT = Platform.select({ ios: 'Hiragino Mincho ProN', default: 'serif' });
const LINE_FONT = Platform.select({ ios: 'Helvetica Neue', default: 'sans-serif' });
/** Glyphs are drawn at this size and scaled to their cells, because tiny font sizes are rounded on a phone. */
const GLYPH_FONT_SIZE = 100;
/** How far the baseline lies below the middle of an ideograph and of a capital, in em. */
const IDEOGRAPH_BASELINE = 0.38;
const CAPITAL_BASELINE = 0.36;

function renderText(layout: SealLayout): ReactNode {
  if (layout.direction === 'horizontal') {
    const { fontSize, lines } = layout;
    return lines.map(({ text, y }) => (
      <SvgText
        key={y}
        y={y + fontSize * CAPITAL_BASELINE}
        fontSize={fontSize}
        fontFamily={LINE_FONT}
        fontWeight="bold"
        textAnchor="middle"
      >
        {text}
      </SvgText>
    ));
  }
  return layout.glyphs.map(({ character, x, y, width, height, isRotated }, index) => (
    <G
      key={index}
      transform={`translate(${x} ${y}) scale(${width / GLYPH_FONT_SIZE} ${height / GLYPH_FONT_SIZE}) rotate(${isRotated ? 90 : 0})`}
    >
      <SvgText
        y={GLYPH_FONT_SIZE * IDEOGRAPH_BASELINE}
        fontSize={GLYPH_FONT_SIZE}
        fontFamily={COLUMN_FONT}
        fontWeight="bold"
        textAnchor="middle"
      >
        {character}
      </SvgText>
    </G>
  ));
}

/** A vermilion seal on a transparent background. */
export function SealDrawing({ text, shape, size }: { text: string; shape: SealShape; size: number }): ReactNode {
  const { language } = useLocalization();
  const layout = layOutSeal(text, shape, language);
  const hasInnerBorder = layout.direction === 'horizontal';
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100">
      <G fill="none" stroke={VERMILION}>
        {shape === 'round' ? (
          <>
            <Circle r={47.5} strokeWidth={3.5} />
            {hasInnerBorder && <Circle r={43} strokeWidth={1} />}
          </>
        ) : (
          <>
            <Rect x={-47} y={-47} width={94} height={94} rx={8} strokeWidth={4} />
            {hasInnerBorder && <Rect x={-42.5} y={-42.5} width={85} height={85} rx={4} strokeWidth={1} />}
          </>
        )}
      </G>
      <G fill={VERMILION}>
        {renderText(layout)}
        {hasInnerBorder &&
          layout.ornamentYs.map((y) => <Path key={y} d={ORNAMENT_PATH} transform={`translate(0 ${y})`} />)}
      </G>
    </Svg>
  );
}
