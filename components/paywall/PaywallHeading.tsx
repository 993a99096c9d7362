import type { ReactNode } from 'react';
import { View } from 'react-native';

import { LIMITED_FONT_SCALE, Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { FREE_ACTIVE_JOB_LIMIT } from '@/domain/entitlement';
import type { PaywallReason } from '@/hooks/navigation';
import { useIsShortScreen } from '@/hooks/useIsShortScreen';
import { useActiveJobCount } from '@/hooks/useJobList';

/** Says why the paywall opened. */
export function PaywallHeading({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useLocalization();
  const activeCount = useActiveJobCount();
  const isShortScreen = useIsShortScreen();
  return (
    <View className="gap-1">
      <Text role="heading" size={isShortScreen ? 'title' : 'display'} weight="bold">
        {t(`pro.reasons.${reason}.title`)}
      </Text>
      <Text color="textMuted" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
        {t(`pro.reasons.${reason}.body`, { count: activeCount, limit: FREE_ACTIVE_JOB_LIMIT })}
      </Text>
    </View>
  );
}
