import { Fragment, useDeferredValue, type ReactNode } from 'react';

import { Divider } from '@/components/ui/Card';
import { useLocalization } from '@/context/LocalizationContext';
import type { Client } from '@/db/clients';
import { useClientMatches } from '@/hooks/useJobClient';

import { ActionRow } from './ActionRow';
import { SavedClientRow } from './SavedClientRow';

const MAX_MATCH_COUNT = 2;

interface TypedClientActionsProps {
  name: string;
  onPick(client: Client): void;
  onSave(): void;
}

/** Offers the saved clients that match a typed name, and saving it as a new one. */
export function TypedClientActions({ name, onPick, onSave }: TypedClientActionsProps): ReactNode {
  const { t } = useLocalization();
  const { clients } = useClientMatches(useDeferredValue(name), MAX_MATCH_COUNT);
  return (
    <>
      {clients.map((client) => (
        <Fragment key={client.id}>
          <SavedClientRow client={client} onPress={() => onPick(client)} />
          <Divider />
        </Fragment>
      ))}
      <ActionRow icon="person-add-outline" label={t('editor.client.save')} onPress={onSave} />
    </>
  );
}
