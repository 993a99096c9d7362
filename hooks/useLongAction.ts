import { useRef, useState } from 'react';

import type { ProgressListener } from '@/domain/batches';
import type { Account } from '@/services/account';

import { useAccountAction } from './useAccountAction';

/** Work that ends sooner shows no progress, which would only flash. */
const PROGRESS_DELAY_MS = 300;

export interface LongActionState {
  isRunning: boolean;
  /** From 0 to 1, or null while there is no progress to show. */
  progress: number | null;
}

interface LongAction extends LongActionState {
  /** Resolves to the action's result. Resolves to null when it failed, or was ignored because another is running. */
  runLongAction<Value>(
    action: (account: Account, now: Date, onProgress: ProgressListener) => Promise<Value>,
    onError: (error: unknown) => void,
  ): Promise<Value | null>;
}

export function useLongAction(): LongAction {
  const runAction = useAccountAction();
  const isLocked = useRef(false);
  const [phase, setPhase] = useState<'idle' | 'starting' | 'slow'>('idle');
  const [fraction, setFraction] = useState(0);

  return {
    isRunning: phase !== 'idle',
    progress: phase === 'slow' ? fraction : null,
    async runLongAction(action, onError) {
      if (isLocked.current) return null;
      isLocked.current = true;
      setFraction(0);
      setPhase('starting');
      const timer = setTimeout(() => setPhase('slow'), PROGRESS_DELAY_MS);
      const result = await runAction((account, now) => action(account, now, setFraction), { onError });
      clearTimeout(timer);
      setPhase('idle');
      isLocked.current = false;
      return result.ok ? result.value : null;
    },
  };
}
