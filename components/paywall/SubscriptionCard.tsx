import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Badge, type Tone } from '@/components/ui/Badge';
import { RowGroup } from '@/components/ui/Card';
import { Mark } from '@/components/ui/Mark';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import { FREE_ACTIVE_JOB_LIMIT } from '@/domain/entitlement';
import type { SubscriptionStatus } from '@/domain/subscription';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const TONES: Record<SubscriptionStatus | 'unconfirmed', Tone> = {
  free: 'neutral',
  active: 'success',
  unconfirmed: 'warning',
  expired: 'warning',
};

export function SubscriptionCard(): ReactNode {
  const { t, formatter } = useLocalization();
  const isLargeText = useIsLargeText();
  const { status: storedStatus, period, endDate, isRenewalUnconfirmed } = useEntitlement();
  const status = isRenewalUnconfirmed ? 'unconfirmed' : storedStatus;
  return (
    <RowGroup>
      <View className="gap-3 p-4">
        <View className="flex-row items-center gap-3">
          {!isLargeText && <Mark size={64} />}
          <View className="flex-1 items-start gap-1">
            <Text role="heading" size="title" weight="bold">
              {t(status === 'free' ? 'pro.subscription.freePlan' : 'pro.name')}
            </Text>
            <Badge tone={TONES[status]} label={t(`pro.subscription.${status}.badge`)} />
          </View>
        </View>
        <Text size="detail" color="textMuted">
          {t(`pro.subscription.${status}.body`, { count: FREE_ACTIVE_JOB_LIMIT })}
        </Text>
      </View>
      {period && <Row title={t('pro.plan')} value={t(`pro.periods.${period}`)} />}
      {endDate && (
        <Row
          title={t(status === 'expired' ? 'pro.subscription.endedOn' : 'pro.subscription.paidUntil')}
          value={formatter.formatDate(endDate)}
        />
      )}
    </RowGroup>
  );
}
