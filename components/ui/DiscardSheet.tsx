import type { ReactNode } from 'react';

import { useLocalization } from '@/context/LocalizationContext';

import { ConfirmSheet } from './ConfirmSheet';

/** Asks before unsaved text is thrown away. */
export function DiscardSheet({ onDiscard, onKeepEditing }: { onDiscard(): void; onKeepEditing(): void }): ReactNode {
  const { t } = useLocalization();
  return (
    <ConfirmSheet
      title={t('common.discardTitle')}
      body={t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
