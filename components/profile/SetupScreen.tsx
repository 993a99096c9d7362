import { useState, type ReactNode } from 'react';

import { Screen } from '@/components/ui/Screen';
import { useSession } from '@/context/SessionContext';

import { FirstProfileStep } from './FirstProfileStep';
import { ReturningUserStep } from './ReturningUserStep';

/** First run, shown until the account has a business profile on this phone. */
export function SetupScreen(): ReactNode {
  const { session } = useSession();
  const [needsNumbering, setNeedsNumbering] = useState(session?.isExistingAccount);
  return (
    <Screen>
      {needsNumbering ? <ReturningUserStep onDone={() => setNeedsNumbering(false)} /> : <FirstProfileStep />}
    </Screen>
  );
}
