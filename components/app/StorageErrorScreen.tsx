import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/context/LocalizationContext';

import { HideSplashScreen } from './HideSplashScreen';

/** Shown when the account's database cannot be opened or migrated. It never resets the database. */
export function StorageErrorScreen({ onRetry }: { onRetry(): void }): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen>
      <HideSplashScreen />
      <EmptyState icon="file-tray-full-outline" title={t('storage.openError.title')} body={t('storage.openError.body')}>
        <Button label={t('common.tryAgain')} onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
