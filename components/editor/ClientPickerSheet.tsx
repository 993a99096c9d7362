import { useState, type ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useLocalization } from '@/context/LocalizationContext';
import type { Client } from '@/db/clients';
import { useClientMatches } from '@/hooks/useJobClient';

import { SavedClientRow } from './SavedClientRow';

const MAX_LISTED_CLIENT_COUNT = 30;

interface ClientPickerSheetProps {
  onPick(client: Client): void;
  /** Also called just before `onPick`. */
  onClose(): void;
}

function ClientSearch({ onPick, onClose }: ClientPickerSheetProps): ReactNode {
  const { t } = useLocalization();
  const [search, setSearch] = useState('');
  const { clients, nextOffset } = useClientMatches(search, MAX_LISTED_CLIENT_COUNT);
  return (
    <>
      <SearchField placeholder={t('editor.client.searchPlaceholder')} value={search} onChangeText={setSearch} />
      {clients.length === 0 ? (
        <EmptyState
          icon="people-outline"
          body={t(search.trim() === '' ? 'editor.client.noneSaved' : 'common.noMatches')}
        />
      ) : (
        <RowGroup>
          {clients.map((client) => (
            <SavedClientRow
              key={client.id}
              client={client}
              onPress={() => {
                onClose();
                onPick(client);
              }}
            />
          ))}
        </RowGroup>
      )}
      {nextOffset !== null && (
        <Text size="detail" color="textMuted" className="text-center">
          {t('editor.client.searchForMore')}
        </Text>
      )}
    </>
  );
}

export function ClientPickerSheet(props: ClientPickerSheetProps): ReactNode {
  const { t } = useLocalization();
  return (
    <Sheet title={t('editor.client.choose')} isFullHeight onClose={props.onClose}>
      <ClientSearch {...props} />
    </Sheet>
  );
}
