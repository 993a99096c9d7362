import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useLocalization } from '@/context/LocalizationContext';
import { openJobEditor } from '@/hooks/navigation';
import { useEditorDrafts } from '@/hooks/useEditorDrafts';

/** Offers the input that the editor held when the app was killed: that of `jobId`, or else the latest. */
export function UnsavedJobBanner({ jobId }: { jobId?: string }): ReactNode {
  const { t } = useLocalization();
  const draft = useEditorDrafts().find((candidate) => jobId === undefined || candidate.jobId === jobId);
  if (!draft) return null;
  const title = draft.values.title.trim();
  return (
    <Banner
      tone="warning"
      icon="time"
      text={title ? t('editor.recovery.offer', { title }) : t('editor.recovery.offerUntitled')}
      action={{
        label: t('editor.recovery.resume'),
        onPress: () => (draft.jobId === null ? router.navigate('/jobs/new') : openJobEditor(draft.jobId)),
      }}
    />
  );
}
