import { useState } from 'react';

import { useAccount } from '@/context/AccountContext';
import { getClient } from '@/db/clients';
import { getEditorDraft } from '@/db/editorDrafts';
import { getStoredAllowance } from '@/db/entitlement';
import { getJob } from '@/db/jobRecords';
import { canCreateJob } from '@/db/jobs';
import { requireProfile } from '@/db/profile';
import type { EditorDraft } from '@/domain/editorDraft';
import { createEmptyJob, type JobInput } from '@/domain/forms/job';
import { isActionAllowed } from '@/domain/jobStatus';

/** What the editor opens with. It is read once, because the editor's own save changes the answer. */
export interface EditorSource {
  /** Null for a new job. */
  jobId: string | null;
  job: JobInput;
  draft: EditorDraft | null;
}

/** Recovered input opens even at the job limit, so that it can still be read or discarded. */
export function useNewJobSource(clientId: string | undefined): EditorSource | 'limitReached' {
  const { database, adapters } = useAccount();
  const [source] = useState((): EditorSource | 'limitReached' => {
    const now = adapters.clock.getNow();
    const draft = getEditorDraft(database, null);
    if (!draft && !canCreateJob(database, now)) return 'limitReached';
    const client = clientId && getStoredAllowance(database, now).canUseClients ? getClient(database, clientId) : null;
    return { jobId: null, job: createEmptyJob(requireProfile(database), client), draft };
  });
  return source;
}

export function useSavedJobSource(jobId: string): EditorSource | 'notFound' | 'readOnly' {
  const { database } = useAccount();
  const [source] = useState((): EditorSource | 'notFound' | 'readOnly' => {
    const job = getJob(database, jobId);
    if (!job) return 'notFound';
    return isActionAllowed(job.status, 'edit') ? { jobId, job, draft: getEditorDraft(database, jobId) } : 'readOnly';
  });
  return source;
}
