import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { DiscardSheet } from '@/components/ui/DiscardSheet';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useAdapters } from '@/context/AdaptersContext';
import { useLocalization } from '@/context/LocalizationContext';
import type { Client } from '@/db/clients';
import { clientSchema, toClientFormValues, type ClientInput } from '@/domain/forms/client';
import { goBack } from '@/hooks/navigation';
import { useSaveClient } from '@/hooks/useClients';
import { useContactImport } from '@/hooks/useContactImport';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useToast } from '@/hooks/useToast';

import { ClientFields } from './ClientFields';
import { ContactImportBanner } from './ContactImportBanner';

interface ClientFormProps {
  /** Without it the form adds a client. */
  client?: Client;
  /** Opens the phone's contact picker at once. */
  startsWithImport?: boolean;
}

export function ClientForm({ client, startsWithImport }: ClientFormProps): ReactNode {
  const { t } = useLocalization();
  const { system } = useAdapters();
  const { showMessage } = useToast();
  const saveClient = useSaveClient(client?.id ?? null);
  const form = useForm({ resolver: zodResolver(clientSchema), defaultValues: toClientFormValues(client) });
  const { isDirty, isSubmitting } = form.formState;
  const leaveGuard = useLeaveGuard(isDirty);
  const { status: importStatus, importContact } = useContactImport(form);
  // It stays set after a save, because the button can still be tapped while the screen slides away.
  const isSaveStarted = useRef(false);

  useEffect(() => {
    if (startsWithImport) void importContact();
  }, [importContact, startsWithImport]);

  async function saveAndLeave(input: ClientInput): Promise<void> {
    if (isSaveStarted.current) return;
    isSaveStarted.current = true;
    if (!(await saveClient(input)).ok) {
      isSaveStarted.current = false;
      return;
    }
    system.playHaptic();
    showMessage(t('clients.saved'));
    leaveGuard.allowLeave();
    goBack();
  }

  return (
    <Screen>
      <Header exit="close" title={t(client ? 'clients.editClient' : 'clients.newClient')} />
      <ScrollBody
        footer={
          <Button
            label={t('clients.save')}
            isBusy={isSubmitting}
            onPress={() => void form.handleSubmit(saveAndLeave)()}
          />
        }
      >
        <ContactImportBanner status={importStatus} />
        {!client && (
          <Button
            variant="secondary"
            icon="person-add-outline"
            label={t('clients.import.action')}
            onPress={() => void importContact()}
          />
        )}
        <ClientFields form={form} />
      </ScrollBody>
      {leaveGuard.isAsking && (
        <DiscardSheet onDiscard={leaveGuard.confirmLeave} onKeepEditing={leaveGuard.cancelLeave} />
      )}
    </Screen>
  );
}
