import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { PreviewScreen } from '@/components/preview/PreviewScreen';

export default function InvoiceRoute(): ReactNode {
  const { jobId, documentId } = useLocalSearchParams<{ jobId: string; documentId?: string }>();
  return <PreviewScreen kind="invoice" jobId={jobId} documentId={documentId} />;
}
