import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row } from '@/components/ui/Row';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { toCalendarDate } from '@/domain/calendarDate';
import { useAllowance } from '@/hooks/useAllowance';
import { useEntitlement } from '@/hooks/useEntitlement';

export function SubscriptionRow(): ReactNode {
  const { t, formatter } = useLocalization();
  const now = useAdapters().clock.getNow();
  const { isPro } = useAllowance();
  const { endDate } = useEntitlement();

  function describeStatus(): string {
    if (!isPro) return t('settings.subscription.free');
    if (!endDate) return t('common.pro');
    return t('settings.subscription.until', {
      date: formatter.formatShortDate(endDate, toCalendarDate(now)),
    });
  }

  return (
    <Row
      icon="star-outline"
      title={t('settings.subscription.title')}
      value={describeStatus()}
      hasChevron
      onPress={() => router.push('/settings/subscription')}
    />
  );
}
