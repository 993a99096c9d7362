import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { signOut } from '@/services/authentication';
import { loadSession, saveSession, type Session } from '@/services/session';

import { useAdapters } from './AdaptersContext';
import { createRequiredContext } from './createRequiredContext';

interface SessionValue {
  /** Null while signed out. */
  session: Session | null;
  startSession(session: Session, token: string): Promise<void>;
  /** Signs out, also offline. The account's data stays on the phone. */
  endSession(): Promise<void>;
}

const [SessionContext, useSession] = createRequiredContext<SessionValue>('SessionContext');

export { useSession };

/** Renders nothing until the stored session is read. */
export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const adapters = useAdapters();
  const [session, setSession] = useState<Session | null>();

  useEffect(() => {
    loadSession(adapters).then(setSession, () => setSession(null));
  }, [adapters]);

  const value = useMemo(
    (): SessionValue => ({
      session: session ?? null,
      async startSession(newSession, token) {
        await saveSession(adapters, newSession, token);
        setSession(newSession);
      },
      async endSession() {
        await signOut(adapters);
        setSession(null);
      },
    }),
    [adapters, session],
  );

  return session === undefined ? null : <SessionContext value={value}>{children}</SessionContext>;
}
