import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { useClientSummary } from '@/hooks/useClients';

import { ClientForm } from './ClientForm';
import { ClientsGate } from './ClientsGate';

export function EditClientScreen({ clientId }: { clientId: string }): ReactNode {
  const client = useClientSummary(clientId);
  return (
    <ClientsGate staysOpen>{client ? <ClientForm key={client.id} client={client} /> : <NotFoundScreen />}</ClientsGate>
  );
}
