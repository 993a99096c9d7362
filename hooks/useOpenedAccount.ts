import { useEffect, useState } from 'react';

import { useAdapters } from '@/context/AdaptersContext';
import { openAccount, type Account } from '@/services/account';

type OpenedAccount =
  { status: 'opening' } | { status: 'open'; account: Account } | { status: 'failed'; error: unknown; retry(): void };

/** Opens and migrates the database of `accountId`, and closes it on unmount. */
export function useOpenedAccount(accountId: string): OpenedAccount {
  const adapters = useAdapters();
  const [state, setState] = useState<OpenedAccount>({ status: 'opening' });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const opening = openAccount(adapters, { accountId });
    opening.then(
      (account) => setState({ status: 'open', account }),
      (error: unknown) => setState({ status: 'failed', error, retry: () => setAttemptCount(attemptCount + 1) }),
    );
    return () => {
      opening.then((account) => account.closeDatabase()).catch(() => undefined);
    };
  }, [accountId, adapters, attemptCount]);

  return state;
}
