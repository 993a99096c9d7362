import type { ReactNode } from 'react';

import { useLocalization } from '@/context/LocalizationContext';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardSheetProps {
  /** Replaces the question about leaving the screen. */
  title?: string;
  /** Names what is unsaved. */
  body?: string;
  onDiscard(): void;
  onKeepEditing(): void;
}

/** Asks before unsaved text is thrown away. */
export function DiscardSheet({ title, body, onDiscard, onKeepEditing }: DiscardSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ConfirmSheet
      title={title ?? t('common.discardTitle')}
      body={body ?? t('common.discardBody')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={onDiscard}
      onCancel={onKeepEditing}
    />
  );
}
