import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';
import { useAllowance } from '@/hooks/useAllowance';

import { LockedSignature } from './LockedSignature';
import { PlacementToggles } from './PlacementToggles';
import { SealSection } from './SealSection';
import { SignatureSection } from './SignatureSection';

export function SignatureScreen(): ReactNode {
  const { t } = useLocalization();
  const { canUseSignatureAndSeal } = useAllowance();
  return (
    <Screen>
      {/* On iOS, a stroke to the right would otherwise swipe the screen away. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <Header title={t('signature.title')} />
      {canUseSignatureAndSeal ? (
        <ScrollBody>
          <SignatureSection />
          <SealSection />
          <PlacementToggles />
        </ScrollBody>
      ) : (
        <LockedSignature />
      )}
    </Screen>
  );
}
