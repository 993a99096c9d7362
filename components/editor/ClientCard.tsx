import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { FieldMessage } from '@/components/ui/FieldFrame';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/context/LocalizationContext';
import { useAllowance } from '@/hooks/useAllowance';
import { useJobClient } from '@/hooks/useJobClient';
import { CLIENT_DETAIL_FIELDS, type JobFormState } from '@/hooks/useJobForm';
import { joinDetails } from '@/locales/formatting';

import { ActionRow } from './ActionRow';
import { ClientDetailFields } from './ClientDetailFields';
import { ClientPickerSheet } from './ClientPickerSheet';
import { TypedClientActions } from './TypedClientActions';

/** The job's client, typed or picked, and the site address. */
export function ClientCard({ formState }: { formState: JobFormState }): ReactNode {
  const { t } = useLocalization();
  const { canUseClients } = useAllowance();
  const { form, isClientExpanded: isExpanded, setIsClientExpanded, revealField } = formState;
  const { control } = form;
  const { pickClient, unlinkClient, saveTypedClient } = useJobClient(formState);
  const [isPicking, setIsPicking] = useState(false);
  const [clientId, name] = useWatch({ control, name: ['clientId', 'clientName'] });
  const details = useWatch({ control, name: CLIENT_DETAIL_FIELDS });
  const summary = isExpanded ? '' : joinDetails(details.filter(Boolean).slice(0, 2));
  const hasDetails = isExpanded || summary !== '';

  return (
    <>
      <RowGroup>
        <View>
          <View className="flex-row items-start">
            <FormField
              control={control}
              name="clientName"
              label={t('editor.client.name')}
              rowIcon="person-outline"
              autoCapitalize="words"
              autoCorrect={false}
              className="flex-1"
              // Another name is another client.
              onChangeText={unlinkClient}
              onNext={() => form.setFocus(isExpanded ? 'clientEmail' : 'siteAddress')}
            />
            <View className="flex-row pr-1 pt-1">
              {canUseClients && (
                <IconButton
                  icon="people-outline"
                  label={t('editor.client.choose')}
                  onPress={() => setIsPicking(true)}
                />
              )}
              {hasDetails && (
                <IconButton
                  icon={isExpanded ? 'chevron-up' : 'chevron-down'}
                  size={18}
                  color="textMuted"
                  label={t(isExpanded ? 'editor.client.hideDetails' : 'editor.client.showDetails')}
                  onPress={() => setIsClientExpanded(!isExpanded)}
                />
              )}
            </View>
          </View>
          <FieldMessage hint={summary} isInRow />
        </View>
        {isExpanded && <ClientDetailFields form={form} />}
        {canUseClients && clientId === null && name.trim() !== '' && (
          <TypedClientActions name={name} onPick={pickClient} onSave={saveTypedClient} />
        )}
        {!hasDetails && (
          <ActionRow
            icon="mail-outline"
            label={t('editor.client.addDetails')}
            onPress={() => revealField('clientEmail')}
          />
        )}
        <FormField
          control={control}
          name="siteAddress"
          label={t('editor.siteAddress')}
          rowIcon="location-outline"
          autoCapitalize="words"
          multiline
        />
      </RowGroup>
      {isPicking && <ClientPickerSheet onPick={pickClient} onClose={() => setIsPicking(false)} />}
    </>
  );
}
