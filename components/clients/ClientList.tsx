import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CardSegment } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingButton';
import { SearchField } from '@/components/ui/SearchField';
import { useLocalization } from '@/context/LocalizationContext';
import { useClientList } from '@/hooks/useClients';

import { ClientRow } from './ClientRow';

/** The search field and the matching clients, loaded a page at a time. */
export function ClientList(): ReactNode {
  const { t } = useLocalization();
  const [searchText, setSearchText] = useState('');
  const search = searchText.trim();
  const { clients, loadNextPage } = useClientList(search);
  return (
    <>
      <View className="px-4 pb-3">
        <SearchField placeholder={t('clients.search')} value={searchText} onChangeText={setSearchText} />
      </View>
      <FlashList
        // Another search starts at the top.
        key={search}
        data={clients}
        keyExtractor={(client) => client.id}
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === clients.length - 1}>
            <ClientRow client={item} />
          </CardSegment>
        )}
        ListEmptyComponent={
          <EmptyState isInList icon="search" title={t('clients.noResults.title')} body={t('clients.noResults.body')}>
            <Button variant="secondary" label={t('clients.noResults.action')} onPress={() => setSearchText('')} />
          </EmptyState>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: FLOATING_BUTTON_CLEARANCE }}
      />
    </>
  );
}
