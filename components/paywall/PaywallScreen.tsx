import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import { goBack, PAYWALL_REASONS } from '@/hooks/navigation';
import { useAllowance } from '@/hooks/useAllowance';
import { useToast } from '@/hooks/useToast';

import { PaywallOffer } from './PaywallOffer';

/** Offers Pro, and returns to the previous screen as soon as the account has it. `reason` comes from a link. */
export function PaywallScreen({ reason }: { reason?: string }): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { showMessage } = useToast();
  const { isPro } = useAllowance();
  const isFocused = useIsFocused();
  const [isOffered, setIsOffered] = useState(!isPro);
  const hasLeft = useRef(false);
  if (!isPro && !isOffered) setIsOffered(true);

  useEffect(() => {
    if (!isOffered || !isPro || !isFocused || hasLeft.current) return;
    hasLeft.current = true;
    system.playHaptic();
    showMessage(t('pro.outcomes.activated'));
    goBack();
  }, [isFocused, isOffered, isPro, showMessage, system, t]);

  if (isOffered) return <PaywallOffer reason={PAYWALL_REASONS.find((known) => known === reason) ?? 'settings'} />;
  return (
    <Screen>
      <Header exit="close" />
      <ScrollBody footer={<Button label={t('common.done')} onPress={goBack} />}>
        <EmptyState title={t('pro.alreadyPro.title')} body={t('pro.alreadyPro.body')}>
          <Button
            variant="plain"
            label={t('pro.alreadyPro.action')}
            onPress={() => router.replace('/settings/subscription')}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
}
