import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { useShareQuestion } from '@/hooks/useShareQuestion';

/** The share sheet does not report a cancel, so the user is asked. The question is stored, and shows over any screen. */
export function ShareQuestionSheet(): ReactNode {
  const { t } = useLocalization();
  const question = useShareQuestion();
  if (!question) return null;
  return (
    <ConfirmSheet
      key={question.documentId}
      title={t('preview.question.title')}
      body={t(`preview.question.body.${question.kind}`, {
        number: question.documentNumber,
        jobTitle: question.jobTitle,
      })}
      confirmLabel={t(`preview.question.sent.${question.kind}`)}
      cancelLabel={t(`preview.question.notSent.${question.kind}`)}
      onConfirm={() => void question.answer(true)}
      onCancel={() => void question.answer(false)}
    />
  );
}
