import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { LIGHT_COLORS, useColors } from './theme';

const RULE_COLOR = '#D8C8AB';

/** The Siteslip slip-and-tick mark. The slip stays paper-coloured in the dark appearance. */
export function Mark({ size }: { size: number }): ReactNode {
  const { primary: ink, surface: paper, accent } = LIGHT_COLORS;
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 0.95} viewBox="0 0 200 190">
        <Circle cx={100} cy={98} r={88} fill={useColors().surfaceMuted} />
        <G transform="rotate(-7 100 95)" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M58 22h84a8 8 0 0 1 8 8v136l-12.5-9-12.5 9-12.5-9-12.5 9-12.5-9-12.5 9-12.5-9-12.5 9V30a8 8 0 0 1 8-8z"
            fill={paper}
            stroke={ink}
            strokeWidth={4}
          />
          <Path d="M66 48h38" stroke={ink} strokeWidth={7} />
          <Path d="M66 74h42m14 0h12M66 92h32m24 0h12M66 110h38m18 0h12" stroke={RULE_COLOR} strokeWidth={5} />
        </G>
        <Circle cx={148} cy={140} r={27} fill={accent} stroke={ink} strokeWidth={4} />
        <Path
          d="m136 140 9 9 16-18"
          fill="none"
          stroke={ink}
          strokeWidth={5.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
