import { useState, type ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { useLocalization } from '@/context/LocalizationContext';

/** Says that the form holds input from an earlier run of the app, and offers to discard it. */
export function RecoveredInputNotice({ onDiscard }: { onDiscard(): void }): ReactNode {
  const { t } = useLocalization();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <Banner
        icon="time"
        text={t('editor.recovery.restored')}
        action={{ label: t('common.discard'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <DiscardSheet
          title={t('editor.recovery.discardTitle')}
          onDiscard={onDiscard}
          onKeepEditing={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
