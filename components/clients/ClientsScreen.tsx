import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Teaser } from '@/components/paywall/Teaser';
import { VerificationBanner } from '@/components/paywall/VerificationBanner';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '@/components/ui/FloatingButton';
import { TabHeader } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useLocalization } from '@/context/LocalizationContext';
import { useAllowance } from '@/hooks/useAllowance';
import { useHasClients } from '@/hooks/useClients';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { ClientList } from './ClientList';
import { ClientsIllustration } from './ClientsIllustration';

/** With large text it is only an icon, because its label would take a row from the list. */
function ImportButton(): ReactNode {
  const { t } = useLocalization();
  const ImportControl = useIsLargeText() ? IconButton : Chip;
  return (
    <ImportControl
      icon="person-add-outline"
      label={t('clients.fromContacts')}
      onPress={() => router.navigate({ pathname: '/clients/new', params: { source: 'contacts' } })}
    />
  );
}

export function ClientsScreen(): ReactNode {
  const { t } = useLocalization();
  const { canUseClients } = useAllowance();
  const hasClients = useHasClients();

  if (!canUseClients) {
    return (
      <Teaser feature="clients">
        <ClientsIllustration />
      </Teaser>
    );
  }
  return (
    <Screen>
      <TabHeader title={t('common.tabs.clients')} accessory={<ImportButton />} />
      <VerificationBanner className="px-4 pb-3" />
      {hasClients ? (
        <ClientList />
      ) : (
        <ScrollView contentContainerClassName="grow px-4">
          <View className="grow" style={{ paddingBottom: FLOATING_BUTTON_CLEARANCE }}>
            <EmptyState icon="people" title={t('clients.empty.title')} body={t('clients.empty.body')} />
          </View>
        </ScrollView>
      )}
      <FloatingButton label={t('clients.newClient')} onPress={() => router.navigate('/clients/new')} />
    </Screen>
  );
}
