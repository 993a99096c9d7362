import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import type { Job } from '@/domain/job';

export type DestructiveAction = 'reopen' | 'cancel' | 'delete';

interface ConfirmJobActionSheetProps {
  action: DestructiveAction;
  job: Job;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmJobActionSheet({ action, job, ...handlers }: ConfirmJobActionSheetProps): ReactNode {
  const { t } = useLocalization();
  const number = job.invoiceNumber ?? '';
  const texts = {
    reopen: {
      body: t('job.reopen.body', { number }),
      confirmLabel: t('job.reopen.confirm'),
      cancelLabel: t('job.reopen.decline'),
    },
    cancel: { body: t('job.cancel.body'), confirmLabel: t('job.actions.cancel'), cancelLabel: t('job.keepJob') },
    delete: {
      body: t(number ? 'job.delete.invoicedBody' : 'job.delete.body', { number }),
      confirmLabel: t('job.actions.delete'),
      cancelLabel: t('job.keepJob'),
    },
  };
  return <ConfirmSheet title={t(`job.${action}.title`)} isDestructive {...texts[action]} {...handlers} />;
}
