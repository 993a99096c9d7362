import { useRef, useState } from 'react';

import { useAccountAction, type RunAction } from './useAccountAction';

interface ExclusiveAction {
  isRunning: boolean;
  /** As `useAccountAction`, but a call made while another is running does nothing and reports no success. */
  runAction: RunAction;
}

/** For actions that a double tap must not repeat. */
export function useExclusiveAction(): ExclusiveAction {
  const runAccountAction = useAccountAction();
  // The state drives spinners. The ref also stops a second tap that arrives before the next render.
  const [isRunning, setIsRunning] = useState(false);
  const isLocked = useRef(false);

  const runAction: RunAction = async (action, options) => {
    if (isLocked.current) return { ok: false, error: new Error('another action is running') };
    isLocked.current = true;
    setIsRunning(true);
    try {
      return await runAccountAction(action, options);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  };

  return { isRunning, runAction };
}
