import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClientDetailScreen } from '@/components/clients/ClientDetailScreen';

export default function ClientDetailRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <ClientDetailScreen clientId={clientId} />;
}
