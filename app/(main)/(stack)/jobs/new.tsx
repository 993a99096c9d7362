import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewJobScreen } from '@/components/editor/NewJobScreen';

export default function NewJobRoute(): ReactNode {
  const { clientId } = useLocalSearchParams<{ clientId?: string }>();
  return <NewJobScreen clientId={clientId} />;
}
