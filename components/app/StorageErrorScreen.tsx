import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { IconName } from '@/components/ui/Icon';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';
import { getStorageFault, type StorageFault } from '@/domain/storageFault';

import { HideSplashScreen } from './HideSplashScreen';

const FAULT_ICONS: Record<StorageFault, IconName> = {
  diskFull: 'file-tray-full-outline',
  newerDatabase: 'arrow-up-circle-outline',
  unknown: 'construct-outline',
};

/** Shown when the account's database cannot be opened or migrated. It never resets the database. */
export function StorageErrorScreen({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  const { t } = useLocalization();
  const fault = getStorageFault(error);
  return (
    <Screen>
      <HideSplashScreen />
      <ScrollBody footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
        <EmptyState
          icon={FAULT_ICONS[fault]}
          title={t(`storage.openError.${fault}.title`)}
          body={t(`storage.openError.${fault}.body`)}
        />
        <Banner icon="shield-checkmark" text={t('storage.openError.keepApp')} />
      </ScrollBody>
    </Screen>
  );
}
