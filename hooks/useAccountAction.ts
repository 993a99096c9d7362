import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useAccount } from '@/context/AccountContext';
import type { Account } from '@/services/account';

import { useToast } from './useToast';

export type ActionResult<Value> = { ok: true; value: Value } | { ok: false; error: unknown };

interface ActionOptions {
  /** Replaces the default error toast. */
  onError?(error: unknown): void;
}

export type RunAction = <Value>(
  action: (account: Account, now: Date) => Value | Promise<Value>,
  options?: ActionOptions,
) => Promise<ActionResult<Value>>;

/** Returns a function that runs a write, shows its failure, and resolves once every query has been read again. */
export function useAccountAction(): RunAction {
  const account = useAccount();
  const queryClient = useQueryClient();
  const { showError } = useToast();

  return useCallback<RunAction>(
    async (action, { onError = showError } = {}) => {
      try {
        return { ok: true, value: await action(account, account.adapters.clock.getNow()) };
      } catch (error) {
        onError(error);
        return { ok: false, error };
      } finally {
        await queryClient.invalidateQueries();
      }
    },
    [account, queryClient, showError],
  );
}
