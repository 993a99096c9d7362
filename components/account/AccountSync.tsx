import { useState, type PropsWithChildren, type ReactNode } from 'react';

import { SignInPromptContext } from '@/context/SignInPromptContext';
import { useAccountEvents } from '@/hooks/useAccountEvents';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useDeletionWatcher } from '@/hooks/useDeletionWatcher';
import { useEntitlementWatcher } from '@/hooks/useEntitlementWatcher';

/** Connects the open account to the server for as long as its screens, `children`, are mounted. */
export function AccountSync({ children }: PropsWithChildren): ReactNode {
  const [isSignInRequired, setIsSignInRequired] = useState(false);

  useAccountEvents(({ type }) => {
    if (type === 'signInRequired') setIsSignInRequired(true);
    if (type === 'signedInAgain' || type === 'tokenAccepted') setIsSignInRequired(false);
  });
  useDeletionWatcher();
  useAccountSync();
  useEntitlementWatcher();

  return <SignInPromptContext value={isSignInRequired}>{children}</SignInPromptContext>;
}
