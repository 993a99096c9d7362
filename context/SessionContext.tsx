import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import type { Adapters } from '@/adapters';
import { finishErasures, scheduleErasure } from '@/services/accountErasure';
import { signIn, signOut, type SignInResult } from '@/services/authentication';
import { loadSession, type Session } from '@/services/session';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';

interface SessionValue {
  /** Null while signed out. */
  session: Session | null;
  startSession(result: SignInResult): Promise<void>;
  /** Signs out, also offline. The account's data stays on the phone. */
  endSession(): Promise<void>;
  /** Ends the session of `accountId` and erases its data. Call it only once the server has deleted the account. */
  eraseAccount(accountId: string): Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<SessionValue>('SessionContext');

export { useSession };

/** An erase that fails stays scheduled for the next start. */
function attemptErasures(adapters: Adapters): Promise<void> {
  return finishErasures(adapters).catch(() => undefined);
}

/** Renders nothing until the stored session is read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    attemptErasures(adapters)
      .then(() => loadSession(adapters))
      .then(setSession, () => setSession(null));
  }, [adapters]);

  // An account's database closes when its screens unmount, which is before this effect runs.
  useEffect(() => {
    if (session === null) void attemptErasures(adapters);
  }, [adapters, session]);

  const value = useMemo(
    (): SessionValue => ({
      session: session ?? null,
      async startSession(result) {
        setSession(await signIn(adapters, result));
      },
      async endSession() {
        await signOut(adapters);
        setSession(null);
      },
      async eraseAccount(accountId) {
        await scheduleErasure(adapters, accountId);
        setSession((current) => (current?.accountId === accountId ? null : current));
      },
    }),
    [adapters, session],
  );

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}
