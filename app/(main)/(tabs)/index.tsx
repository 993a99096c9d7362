import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JobsScreen } from '@/components/jobs/JobsScreen';

export default function JobsRoute(): ReactNode {
  return <JobsScreen statusParameter={useLocalSearchParams<{ status?: string }>().status} />;
}
