import { useMemo } from 'react';

import { deleteClient, getClientSummary, listClients, saveClient, type ClientSummary } from '@/db/clients';
import type { ClientInput } from '@/domain/forms/client';
import { isRuleError } from '@/domain/ruleError';

import { openPaywall } from './navigation';
import { useAccountAction, type ActionResult } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedQuery } from './usePagedQuery';
import { useToast } from './useToast';

export function useClientList(search: string): { clients: ClientSummary[]; loadNextPage(): void } {
  const { pages, loadNextPage } = usePagedQuery(['clientList', search], (database, offset) =>
    listClients(database, { search, offset }),
  );
  return { clients: useMemo(() => pages.flatMap((page) => page.clients), [pages]), loadNextPage };
}

export function useHasClients(): boolean {
  return useDatabaseQuery(['hasClients'], (database) => listClients(database, { limit: 1 }).clients.length > 0);
}

export function useClientSummary(clientId: string): ClientSummary | null {
  return useDatabaseQuery(['clientSummary', clientId], (database) => getClientSummary(database, clientId));
}

/** A null `clientId` creates a client. If Pro has lapsed, saving opens the paywall over the form. */
export function useSaveClient(clientId: string | null): (input: ClientInput) => Promise<ActionResult<string>> {
  const runAction = useAccountAction();
  const { showError } = useToast();

  function handleError(error: unknown): void {
    if (isRuleError(error, 'clientsLocked')) openPaywall('clients');
    else showError(error);
  }

  return (input) =>
    runAction(({ database }, now) => saveClient(database, clientId, input, now), { onError: handleError });
}

export function useDeleteClient(clientId: string): () => Promise<ActionResult<void>> {
  const runAction = useAccountAction();
  return () => runAction(({ database }) => deleteClient(database, clientId));
}
