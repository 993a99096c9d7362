import { useState, type ReactNode } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { useLocalization } from '@/context/LocalizationContext';
import type { ClientSummary } from '@/db/clients';
import { goBack } from '@/hooks/navigation';
import { useClientSummary, useDeleteClient } from '@/hooks/useClients';
import { useToast } from '@/hooks/useToast';

import { ClientDetail } from './ClientDetail';
import { ClientsGate } from './ClientsGate';

export function ClientDetailScreen({ clientId }: { clientId: string }): ReactNode {
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const deleteClient = useDeleteClient(clientId);
  // It stays on screen during the transition that follows its deletion.
  const [deletedClient, setDeletedClient] = useState<ClientSummary | null>(null);
  const client = useClientSummary(clientId) ?? deletedClient;

  async function deleteAndLeave(): Promise<void> {
    setDeletedClient(client);
    if (!(await deleteClient()).ok) return setDeletedClient(null);
    showMessage(t('clients.delete.done'));
    goBack();
  }

  return (
    <ClientsGate>
      {client ? <ClientDetail client={client} onDelete={() => void deleteAndLeave()} /> : <NotFoundScreen />}
    </ClientsGate>
  );
}
