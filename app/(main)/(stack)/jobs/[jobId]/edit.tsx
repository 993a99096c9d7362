import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditJobScreen } from '@/components/editor/EditJobScreen';

export default function EditJobRoute(): ReactNode {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  return <EditJobScreen key={jobId} jobId={jobId} />;
}
