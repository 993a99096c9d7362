import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import type { ClientFormValues, ClientInput } from '@/domain/forms/client';

export function ClientFields({ form }: { form: UseFormReturn<ClientFormValues, unknown, ClientInput> }): ReactNode {
  const { t } = useLocalization();
  // Autofill would offer the user's own details, not the client's.
  const getFieldProps = (name: keyof ClientFormValues) =>
    ({ control: form.control, name, label: t(`clients.fields.${name}`), autoComplete: 'off' }) as const;
  return (
    <>
      <FormField
        {...getFieldProps('name')}
        isWrapping
        autoCapitalize="words"
        autoCorrect={false}
        onNext={() => form.setFocus('company')}
      />
      <FormField
        {...getFieldProps('company')}
        isWrapping
        autoCapitalize="words"
        onNext={() => form.setFocus('email')}
      />
      <FormField
        {...getFieldProps('email')}
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        onNext={() => form.setFocus('phone')}
      />
      <FormField {...getFieldProps('phone')} keyboardType="phone-pad" onNext={() => form.setFocus('address')} />
      <Section title={t('clients.billingSection')}>
        <FormField {...getFieldProps('address')} multiline autoCapitalize="words" />
        <FormField
          {...getFieldProps('taxNumber')}
          autoCapitalize="characters"
          autoCorrect={false}
          onNext={() => form.setFocus('notes')}
        />
      </Section>
      <Section title={t('clients.privateSection')}>
        <FormField {...getFieldProps('notes')} multiline />
      </Section>
    </>
  );
}
