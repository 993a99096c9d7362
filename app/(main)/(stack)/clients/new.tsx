import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NewClientScreen } from '@/components/clients/NewClientScreen';

export default function NewClientRoute(): ReactNode {
  const { source } = useLocalSearchParams<{ source?: string }>();
  return <NewClientScreen source={source} />;
}
