import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { FREE_ACTIVE_JOB_LIMIT } from '@/domain/entitlement';
import type { PaywallReason } from '@/hooks/navigation';
import { useActiveJobCount } from '@/hooks/useJobList';

/** Says why the paywall opened. */
export function PaywallHeading({ reason }: { reason: PaywallReason }): ReactNode {
  const { t } = useLocalization();
  const activeCount = useActiveJobCount();
  return (
    <View className="gap-1">
      <Text role="heading" size="display" weight="bold">
        {t(`pro.reasons.${reason}.title`)}
      </Text>
      <Text color="textMuted">
        {t(`pro.reasons.${reason}.body`, { count: activeCount, limit: FREE_ACTIVE_JOB_LIMIT })}
      </Text>
    </View>
  );
}
