import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AccountSync } from '@/components/account/AccountSync';
import { SheetHost } from '@/components/ui/SheetHost';
import { AccountProvider } from '@/context/AccountContext';
import { useSession } from '@/context/SessionContext';
import { useOpenedAccount } from '@/hooks/useOpenedAccount';
import { useHasProfile } from '@/hooks/useProfile';

import { HideSplashScreen } from './HideSplashScreen';
import { StorageErrorScreen } from './StorageErrorScreen';

/** Exactly one of the three route groups can be reached at a time, also by a link. */
function RootStack({ stage }: { stage: 'signIn' | 'setup' | 'main' }): ReactNode {
  return (
    <SheetHost>
      <HideSplashScreen />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={stage === 'main'}>
          <Stack.Screen name="(main)" />
          <Stack.Screen name="+not-found" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'setup'}>
          <Stack.Screen name="setup" />
        </Stack.Protected>
        <Stack.Protected guard={stage === 'signIn'}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </SheetHost>
  );
}

function AccountStack(): ReactNode {
  return <RootStack stage={useHasProfile() ? 'main' : 'setup'} />;
}

function AccountNavigator({ accountId }: { accountId: string }): ReactNode {
  const opened = useOpenedAccount(accountId);
  if (opened.status === 'opening') return null;
  if (opened.status === 'failed') return <StorageErrorScreen error={opened.error} onRetry={opened.retry} />;
  return (
    <AccountProvider account={opened.account}>
      <AccountSync>
        <AccountStack />
      </AccountSync>
    </AccountProvider>
  );
}

export function RootNavigator(): ReactNode {
  const { session } = useSession();
  // The key remounts every screen and cache when another account signs in.
  return session ? (
    <AccountNavigator key={session.accountId} accountId={session.accountId} />
  ) : (
    <RootStack stage="signIn" />
  );
}
