import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

export const TONES = {
  neutral: { className: 'bg-surface-muted', color: 'textMuted' },
  info: { className: 'bg-info-muted', color: 'info' },
  success: { className: 'bg-success-muted', color: 'success' },
  warning: { className: 'bg-warning-muted', color: 'warning' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
} as const;

export type Tone = keyof typeof TONES;

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  return (
    <View className={`shrink rounded-xl px-2.5 py-[3px] ${TONES[tone].className}`}>
      <Text size="caption" weight="semibold" color={TONES[tone].color} className="text-center">
        {label}
      </Text>
    </View>
  );
}
