import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useNewJobSource } from '@/hooks/useEditorSource';

import { JobEditor } from './JobEditor';

export function NewJobScreen({ clientId }: { clientId?: string }): ReactNode {
  const source = useNewJobSource(clientId);
  if (source === 'limitReached') return <Redirect href="/paywall?reason=jobLimit" />;
  return <JobEditor source={source} />;
}
