import type { ReactNode } from 'react';

import { Divider } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { useLocalization } from '@/context/LocalizationContext';
import type { JobForm } from '@/hooks/useJobForm';

/** The client's optional details, as rows of the client's card. */
export function ClientDetailFields({ form: { control, setFocus } }: { form: JobForm }): ReactNode {
  const { t } = useLocalization();
  return (
    <>
      <FormField
        control={control}
        name="clientEmail"
        label={t('editor.client.email')}
        rowIcon="mail-outline"
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => setFocus('clientPhone')}
      />
      <Divider />
      <FormField
        control={control}
        name="clientPhone"
        label={t('editor.client.phone')}
        rowIcon="call-outline"
        keyboardType="phone-pad"
        onNext={() => setFocus('clientCompany')}
      />
      <Divider />
      <FormField
        control={control}
        name="clientCompany"
        label={t('editor.client.company')}
        rowIcon="business-outline"
        isWrapping
        autoCapitalize="words"
        onNext={() => setFocus('clientAddress')}
      />
      <Divider />
      <FormField
        control={control}
        name="clientAddress"
        label={t('editor.client.address')}
        rowIcon="home-outline"
        autoCapitalize="words"
        multiline
      />
      <Divider />
      <FormField
        control={control}
        name="clientTaxNumber"
        label={t('editor.client.taxNumber')}
        rowIcon="document-text-outline"
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => setFocus('siteAddress')}
      />
    </>
  );
}
