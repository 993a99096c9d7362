import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';

/** `progress` runs from 0 to 1. */
export function ProgressBar({ label, progress }: { label: string; progress: number }): ReactNode {
  const { t, formatter } = useLocalization();
  const percent = Math.round(progress * 100);
  return (
    <View className="gap-2 py-2">
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        className="h-2 overflow-hidden rounded-full bg-surface-muted"
      >
        <View className="h-2 rounded-full bg-primary" style={{ width: `${percent}%` }} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text size="detail" color="textMuted" className="shrink">
          {t('backup.keepOpen')}
        </Text>
        <Text size="detail" weight="semibold" isNumeric>
          {formatter.formatPercent(String(percent))}
        </Text>
      </View>
    </View>
  );
}
