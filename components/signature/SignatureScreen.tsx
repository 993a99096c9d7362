import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/context/LocalizationContext';
import { useAllowance } from '@/hooks/useAllowance';

import { LockedSignature } from './LockedSignature';
import { SignatureForm } from './SignatureForm';

export function SignatureScreen(): ReactNode {
  const { t } = useLocalization();
  const { canUseSignatureAndSeal } = useAllowance();
  return (
    <Screen>
      {/* On iOS, a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <Header title={t('signature.title')} />
      {canUseSignatureAndSeal ? <SignatureForm /> : <LockedSignature />}
    </Screen>
  );
}
