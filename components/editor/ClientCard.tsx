import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { RowGroup } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalization } from '@/context/LocalizationContext';
import { useAllowance } from '@/hooks/useAllowance';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useJobClient } from '@/hooks/useJobClient';
import { CLIENT_DETAIL_FIELDS, type JobFormState } from '@/hooks/useJobForm';

import { ActionRow } from './ActionRow';
import { ClientDetailFields } from './ClientDetailFields';
import { ClientPickerSheet } from './ClientPickerSheet';
import { ClientSummary } from './ClientSummary';
import { TypedClientActions } from './TypedClientActions';

const MAX_SUMMARY_DETAIL_COUNT = 2;

/** The job's client, typed or picked, and the site address. */
export function ClientCard({ formState }: { formState: JobFormState }): ReactNode {
  const { t } = useLocalization();
  const { canUseClients } = useAllowance();
  const { form, isClientExpanded: isExpanded, setIsClientExpanded, revealField } = formState;
  const { control } = form;
  const { pickClient, unlinkClient, saveTypedClient } = useJobClient(formState);
  const [isPicking, setIsPicking] = useState(false);
  const [clientId, clientName, company] = useWatch({ control, name: ['clientId', 'clientName', 'clientCompany'] });
  const name = clientName.trim() || company.trim();
  const details = useWatch({ control, name: CLIENT_DETAIL_FIELDS });
  const summaryDetails = isExpanded ? [] : details.filter(Boolean).slice(0, MAX_SUMMARY_DETAIL_COUNT);
  const hasDetails = isExpanded || summaryDetails.length > 0;
  // Large text needs the name's whole row, so the buttons beside it become rows of their own.
  const isLargeText = useIsLargeText();
  const chooseAction = {
    icon: 'people-outline',
    label: t('editor.client.choose'),
    onPress: () => setIsPicking(true),
  } as const;
  const detailsAction = {
    icon: isExpanded ? 'chevron-up' : 'chevron-down',
    label: t(isExpanded ? 'editor.client.hideDetails' : 'editor.client.showDetails'),
    onPress: () => setIsClientExpanded(!isExpanded),
  } as const;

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
              isWrapping
              className="flex-1"
              // Another name is another client.
              onChangeText={unlinkClient}
              onNext={() => form.setFocus(isExpanded ? 'clientEmail' : 'siteAddress')}
            />
            {!isLargeText && (
              <View className="flex-row pr-1 pt-1">
                {canUseClients && <IconButton {...chooseAction} />}
                {hasDetails && <IconButton {...detailsAction} size={18} color="textMuted" />}
              </View>
            )}
          </View>
          {summaryDetails.length > 0 && <ClientSummary details={summaryDetails} />}
        </View>
        {isLargeText && canUseClients && <ActionRow {...chooseAction} />}
        {isLargeText && hasDetails && <ActionRow {...detailsAction} />}
        {isExpanded && <ClientDetailFields form={form} />}
        {canUseClients && clientId === null && name !== '' && (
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
