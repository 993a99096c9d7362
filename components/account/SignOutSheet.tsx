import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useLocalization } from '@/context/LocalizationContext';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/hooks/useToast';

import { formatEmail } from './formatEmail';

export function SignOutSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocalization();
  const { session, endSession } = useSession();
  const { showFailure } = useToast();
  if (!session) return null;
  return (
    <ConfirmSheet
      title={t('auth.signOut.title')}
      body={t('auth.signOut.body', { email: formatEmail(session.email) })}
      confirmLabel={t('auth.signOut.confirm')}
      isDestructive
      onConfirm={() => void endSession().catch(() => showFailure(t('auth.signOut.failed')))}
      onCancel={onClose}
    />
  );
}
