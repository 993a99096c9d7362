import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JobDetailScreen } from '@/components/jobDetail/JobDetailScreen';

export default function JobDetailRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <JobDetailScreen key={jobId} jobId={jobId} />;
}
