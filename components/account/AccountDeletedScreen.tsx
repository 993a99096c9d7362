import { Stack } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useLocalization } from '@/context/LocalizationContext';
import { useEraseAccount } from '@/hooks/useEraseAccount';

import { BackupOffer } from './BackupOffer';

/** Shown when another phone deleted the account. It leads only to a backup and to erasing. */
export function AccountDeletedScreen(): ReactNode {
  const { t } = useLocalization();
  const eraseAccount = useEraseAccount();
  const [isConfirming, setIsConfirming] = useState(false);

  usePreventRemove(true, () => setIsConfirming(true));

  return (
    <Screen>
      <Stack.Screen options={{ gestureEnabled: false }} />
      <ScrollBody
        footer={<Button label={t('sync.deleted.erase')} variant="danger" onPress={() => setIsConfirming(true)} />}
      >
        <View className="grow">
          <EmptyState icon="person-remove-outline" title={t('sync.deleted.title')} body={t('sync.deleted.body')} />
        </View>
        <BackupOffer />
      </ScrollBody>
      {isConfirming && (
        <ConfirmSheet
          title={t('sync.deleted.confirmTitle')}
          body={t('sync.eraseWarning')}
          confirmLabel={t('sync.deleted.confirm')}
          isDestructive
          onConfirm={() => void eraseAccount()}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
