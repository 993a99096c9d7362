import { router, usePathname } from 'expo-router';
import { useState } from 'react';

import { answerShareQuestion, getPendingShareQuestion, type ShareQuestion } from '@/db/sharing';

import { openJob } from './navigation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useExclusiveAction } from './useExclusiveAction';
import { useToast } from './useToast';

interface PendingQuestion extends ShareQuestion {
  /** "Sent" leads to Job Detail. */
  answer(isSent: boolean): Promise<void>;
}

/** The unanswered "Did you send it?", or null. */
export function useShareQuestion(): PendingQuestion | null {
  const question = useDatabaseQuery(['shareQuestion'], getPendingShareQuestion);
  const { runAction } = useExclusiveAction();
  const { showError } = useToast();
  const pathname = usePathname();
  // A full disk must not trap the user behind the sheet. The question is asked again at the next start.
  const [unsavedDocumentId, setUnsavedDocumentId] = useState<string | null>(null);
  if (!question || question.documentId === unsavedDocumentId) return null;

  const { documentId, jobId, kind } = question;
  return {
    ...question,
    async answer(isSent) {
      const result = await runAction(({ database }, now) => answerShareQuestion(database, documentId, isSent, now), {
        onError(error) {
          showError(error);
          setUnsavedDocumentId(documentId);
        },
      });
      if (!result.ok || !isSent) return;
      // The preview leaves the stack, so that Back from the job does not return to it.
      if (pathname === `/jobs/${jobId}/${kind}`) router.dismissTo({ pathname: '/jobs/[jobId]', params: { jobId } });
      else openJob(jobId);
    },
  };
}
