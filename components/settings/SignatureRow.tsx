import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useLocalization } from '@/context/LocalizationContext';
import { isSignatureOrSealPrinted } from '@/domain/branding';
import { useAllowance } from '@/hooks/useAllowance';
import { useBranding } from '@/hooks/useBranding';

export function SignatureRow(): ReactNode {
  const { t } = useLocalization();
  const allowance = useAllowance();
  const status = isSignatureOrSealPrinted(useBranding(), allowance) ? 'on' : 'off';
  const isLocked = !allowance.canUseSignatureAndSeal;

  return (
    <Row
      icon="ribbon-outline"
      title={t('settings.signature')}
      value={isLocked ? null : t(`settings.signatureStatus.${status}`)}
      trailing={isLocked && <Badge label={t('common.pro')} tone="warning" />}
      hasChevron
      onPress={() => router.push('/settings/signature')}
    />
  );
}
