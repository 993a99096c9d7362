import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '@/components/ui/Text';
import { LIGHT_COLORS } from '@/components/ui/theme';

const PAPER_HEIGHT = 168;
const BASELINE_Y = 128;

/** White in both appearances, as a document is, with a line to sign on and a `caption` under it. */
export function SignaturePaper({ caption, children }: PropsWithChildren<{ caption?: string }>): ReactNode {
  return (
    <View className="overflow-hidden rounded-card border border-border bg-white" style={{ height: PAPER_HEIGHT }}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1="7%"
          x2="93%"
          y1={BASELINE_Y}
          y2={BASELINE_Y}
          stroke={LIGHT_COLORS.border}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
      </Svg>
      {caption ? (
        <Text
          size="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          className="absolute inset-x-4 bottom-2.5 text-center"
          style={{ color: LIGHT_COLORS.textMuted }}
        >
          {caption}
        </Text>
      ) : null}
      {children}
    </View>
  );
}
