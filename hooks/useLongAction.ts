import { useState } from 'react';

import type { ProgressListener } from '@/domain/batches';
import type { Account } from '@/services/account';

import { useExclusiveAction } from './useExclusiveAction';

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
  const { isRunning, runAction } = useExclusiveAction();
  const [isSlow, setIsSlow] = useState(false);
  const [fraction, setFraction] = useState(0);

  return {
    isRunning,
    progress: isRunning && isSlow ? fraction : null,
    async runLongAction(action, onError) {
      const result = await runAction(
        (account, now) => {
          setFraction(0);
          setIsSlow(false);
          const timer = setTimeout(() => setIsSlow(true), PROGRESS_DELAY_MS);
          return action(account, now, setFraction).finally(() => clearTimeout(timer));
        },
        { onError },
      );
      return result.ok ? result.value : null;
    },
  };
}
