import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS } from '@/components/ui/theme';
import { createStrokePath, STROKE_WIDTH, type Frame, type Stroke } from '@/domain/signature';

/** `strokes` in dark ink in both appearances. It fills its parent, which `frame` is scaled to if given. */
export function SignatureInk({ strokes, frame }: { strokes: readonly Stroke[]; frame?: Frame }): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox={frame && `${frame.x} ${frame.y} ${frame.width} ${frame.height}`}>
      <Path
        d={strokes.map(createStrokePath).join('')}
        fill="none"
        stroke={LIGHT_COLORS.primary}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
