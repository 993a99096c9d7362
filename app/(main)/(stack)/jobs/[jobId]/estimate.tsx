import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PreviewScreen } from '@/components/preview/PreviewScreen';

export default function EstimateRoute(): ReactNode {
  const { jobId, documentId } = useLocalSearchParams<{ jobId: string; documentId?: string }>();
  return <PreviewScreen kind="estimate" jobId={jobId} documentId={documentId} />;
}
