import { router } from 'expo-router';
import { useContext, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import { SignInPromptContext } from '@/context/SignInPromptContext';

/** Shown only while a change is waiting for a new sign-in. */
export function SignInAgainBanner(): ReactNode {
  const { t } = useLocalization();
  if (!useContext(SignInPromptContext)) return null;
  return (
    <Banner
      icon="cloud-upload"
      text={t('sync.signInRequired')}
      action={{ label: t('auth.again.title'), onPress: () => router.push('/sign-in-again') }}
    />
  );
}
