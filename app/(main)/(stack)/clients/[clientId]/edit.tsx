import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditClientScreen } from '@/components/clients/EditClientScreen';

export default function EditClientRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId: string }>();
  return <EditClientScreen clientId={clientId} />;
}
