import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { useLocalization } from '@/context/LocalizationContext';
import type { PaywallReason } from '@/hooks/navigation';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const BENEFITS = [
  { reason: 'jobLimit', icon: 'infinite' },
  { reason: 'format', icon: 'documents' },
  { reason: 'clients', icon: 'people' },
  { reason: 'dashboard', icon: 'stats-chart' },
  { reason: 'signature', icon: 'ribbon' },
] as const satisfies { reason: PaywallReason; icon: IconName }[];

/** What Pro includes. The benefit that answers `reason` is emphasized. */
export function BenefitList({ reason }: { reason?: PaywallReason }): ReactNode {
  const { t } = useLocalization();
  const isLargeText = useIsLargeText();
  return (
    <RowGroup>
      {BENEFITS.map((benefit) => (
        <View key={benefit.reason} className="flex-row items-center gap-3 px-4 py-2">
          {!isLargeText && <Tile icon={benefit.icon} />}
          <Text
            weight={benefit.reason === reason ? 'semibold' : 'regular'}
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            className="min-w-0 flex-1"
          >
            {t(`pro.benefits.${benefit.reason}`)}
          </Text>
        </View>
      ))}
    </RowGroup>
  );
}
