import type { ReactNode } from 'react';
import { ActivityIndicator, Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { useColors } from '@/components/ui/theme';
import { useLocalization } from '@/context/LocalizationContext';
import { openPaywall } from '@/hooks/navigation';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { usePurchase } from '@/hooks/usePurchase';

import { BenefitList } from './BenefitList';
import { OutcomeBanner } from './OutcomeBanner';
import { SubscriptionCard } from './SubscriptionCard';
import { VerificationBanner } from './VerificationBanner';

const MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

export function SubscriptionScreen(): ReactNode {
  const { t } = useLocalization();
  const colors = useColors();
  const openUrl = useOpenUrl();
  const { status, isRenewalUnconfirmed } = useEntitlement();
  const { runningAction, outcome, restorePurchases } = usePurchase();
  const offerButton = <Button variant="accent" label={t('pro.getPro')} onPress={() => openPaywall('settings')} />;

  return (
    <Screen>
      <Header title={t('pro.subscription.title')} />
      <ScrollBody footer={status === 'active' || isRenewalUnconfirmed ? undefined : offerButton}>
        {runningAction === null && <VerificationBanner />}
        <SubscriptionCard />
        <OutcomeBanner outcome={outcome} />
        <RowGroup>
          {status !== 'free' && (
            <Row
              icon="card-outline"
              title={t('pro.subscription.manage')}
              subtitle={t('pro.subscription.manageHint')}
              trailingIcon="open-outline"
              onPress={() => openUrl(MANAGEMENT_URL)}
            />
          )}
          <Row
            icon="refresh-outline"
            title={t('pro.restore')}
            trailing={runningAction && <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} />}
            onPress={restorePurchases}
          />
        </RowGroup>
        <Section title={t('pro.subscription.included')}>
          <BenefitList />
        </Section>
      </ScrollBody>
    </Screen>
  );
}
