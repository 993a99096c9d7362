import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/app/NotFoundScreen';
import { useSavedJobSource } from '@/hooks/useEditorSource';

import { JobEditor } from './JobEditor';

export function EditJobScreen({ jobId }: { jobId: string }): ReactNode {
  const source = useSavedJobSource(jobId);
  if (source === 'notFound') return <NotFoundScreen />;
  if (source === 'readOnly') return <Redirect href={`/jobs/${jobId}`} />;
  return <JobEditor source={source} />;
}
