import type { ReactNode } from 'react';

import type { Tone } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import type { IconName } from '@/components/ui/Icon';
import { useLocalization } from '@/context/LocalizationContext';
import type { PurchaseOutcome } from '@/services/purchases';

const FAILURE = { tone: 'danger', icon: 'alert-circle' } as const;

const STYLES: Record<Exclude<PurchaseOutcome, 'unconfirmed'>, { tone: Tone; icon?: IconName }> = {
  activated: { tone: 'success', icon: 'checkmark-circle' },
  pending: { tone: 'info', icon: 'time' },
  cancelled: { tone: 'neutral' },
  nothingToRestore: { tone: 'info' },
  offline: { tone: 'warning', icon: 'cloud-offline' },
  storeUnavailable: { tone: 'warning', icon: 'storefront' },
  failed: FAILURE,
  restoreFailed: FAILURE,
  ownedByAnotherAccount: FAILURE,
  invalidReceipt: FAILURE,
};

interface OutcomeBannerProps {
  outcome: PurchaseOutcome | null;
  isPinned?: boolean;
}

/** The result of a purchase or a restore. `VerificationBanner` shows an unconfirmed one, which outlasts the screen. */
export function OutcomeBanner({ outcome, isPinned }: OutcomeBannerProps): ReactNode {
  const { t } = useLocalization();
  if (!outcome || outcome === 'unconfirmed') return null;
  return <Banner {...STYLES[outcome]} text={t(`pro.outcomes.${outcome}`)} isAnnounced isPinned={isPinned} />;
}
