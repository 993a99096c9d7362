import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import { useEntitlement } from '@/hooks/useEntitlement';
import { useEntitlementCheck } from '@/hooks/useEntitlementCheck';
import { isReceiptRefusal } from '@/services/entitlement';

const ICONS = { offline: 'cloud-offline', signInRequired: 'key', unavailable: 'time' } as const;

/** Says what a purchase or a renewal is waiting for. It draws nothing when neither is waiting. */
export function VerificationBanner({ className, isPinned }: { className?: string; isPinned?: boolean }): ReactNode {
  const { t } = useLocalization();
  const { hasUnconfirmedPurchase, isRenewalDue } = useEntitlement();
  const { data: checkProblem } = useEntitlementCheck();
  const blockingProblem = isReceiptRefusal(checkProblem) ? null : checkProblem;
  if (!hasUnconfirmedPurchase && !(isRenewalDue && blockingProblem)) return null;

  const problem = blockingProblem ?? 'unavailable';
  const signInAction = { label: t('pro.signInAgain'), onPress: () => router.push('/sign-in-again') };
  return (
    <View className={className}>
      <Banner
        tone="warning"
        isPinned={isPinned}
        icon={ICONS[problem]}
        text={t(`pro.${hasUnconfirmedPurchase ? 'unconfirmedPurchase' : 'unconfirmedRenewal'}.${problem}`)}
        action={problem === 'signInRequired' ? signInAction : undefined}
      />
    </View>
  );
}
