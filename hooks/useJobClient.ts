import { useRef } from 'react';

import { useAccount } from '@/context/AccountContext';
import { useLocalization } from '@/context/LocalizationContext';
import { getClient, listClients, saveClient, type Client, type ClientListPage } from '@/db/clients';
import { clientSchema } from '@/domain/forms/client';
import { getTypedClient, toJobClient } from '@/domain/forms/job';

import { useAccountAction } from './useAccountAction';
import { useDatabaseQuery } from './useDatabaseQuery';
import { CLIENT_DETAIL_FIELDS, type JobFormState } from './useJobForm';
import { useToast } from './useToast';

const CLIENT_FIELDS = ['clientName', ...CLIENT_DETAIL_FIELDS] as const;

interface JobClientActions {
  pickClient(client: Client): void;
  /** Drops the link to a saved client, and the details that came from them. Details typed on the job stay. */
  unlinkClient(): void;
  /** Adds the client that was typed into the job to the client list, and links the job to it. */
  saveTypedClient(): Promise<void>;
}

/** The first `limit` saved clients that match `search`. */
export function useClientMatches(search: string, limit: number): ClientListPage {
  return useDatabaseQuery(['clientMatches', search, limit], (database) => listClients(database, { search, limit }));
}

export function useJobClient({ form, revealField }: JobFormState): JobClientActions {
  const { database } = useAccount();
  const { t } = useLocalization();
  const { showMessage } = useToast();
  const runAction = useAccountAction();
  const isSaving = useRef(false);

  return {
    pickClient(client) {
      const details = toJobClient(client);
      form.setValue('clientId', client.id, { shouldDirty: true });
      for (const name of CLIENT_FIELDS) form.setValue(name, details[name] ?? '', { shouldDirty: true });
      form.clearErrors([...CLIENT_FIELDS]);
    },
    unlinkClient() {
      const clientId = form.getValues('clientId');
      if (clientId === null) return;
      const details = toJobClient(getClient(database, clientId));
      form.setValue('clientId', null, { shouldDirty: true });
      for (const name of CLIENT_DETAIL_FIELDS) {
        if (form.getValues(name) === details[name]) form.setValue(name, '', { shouldDirty: true });
      }
    },
    async saveTypedClient() {
      const { data: client } = clientSchema.safeParse(getTypedClient(form.getValues()));
      await form.trigger(CLIENT_FIELDS);
      if (!client) return revealField(CLIENT_FIELDS.find((name) => form.getFieldState(name).invalid) ?? 'clientName');
      if (isSaving.current || form.getValues('clientId') !== null) return;
      isSaving.current = true;
      await runAction((_account, now) => {
        form.setValue('clientId', saveClient(database, null, client, now), { shouldDirty: true });
        showMessage(t('editor.client.saved', { name: client.name }));
      });
      isSaving.current = false;
    },
  };
}
