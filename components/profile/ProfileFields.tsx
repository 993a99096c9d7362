import type { ComponentProps, ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { useLocalization } from '@/context/LocalizationContext';
import type { ProfileFormValues } from '@/domain/forms/profile';
import { getQualifiedTaxNumberProblem } from '@/domain/taxNumber';
import type { ProfileField, ProfileForm } from '@/hooks/useProfileForm';

import { DocumentStyleFields } from './DocumentStyleFields';
import { LogoCard } from './LogoCard';
import { OptionalSection } from './OptionalSection';
import { RegionFields } from './RegionFields';

type TextFieldName = Exclude<ProfileField, 'language'>;

/** The business profile's fields, for first run and for Settings. */
export function ProfileFields({ form, isFirstRun }: { form: ProfileForm; isFirstRun: boolean }): ReactNode {
  const { t } = useLocalization();
  const [taxNumber, defaultFormat] = useWatch({ control: form.control, name: ['taxNumber', 'defaultFormat'] });
  const isTaxNumberMalformed =
    defaultFormat === 'jp_qualified_invoice' && getQualifiedTaxNumberProblem(taxNumber) !== null;

  function getFieldProps(
    name: TextFieldName,
    nextName?: TextFieldName,
  ): ComponentProps<typeof FormField<ProfileFormValues>> {
    return {
      control: form.control,
      name,
      label: t(`profile.fields.${name}`),
      onNext: nextName && (() => form.setFocus(nextName)),
    };
  }

  return (
    <>
      <FormField
        {...getFieldProps('name', 'defaultTaxRate')}
        isWrapping
        autoCapitalize="words"
        textContentType="organizationName"
      />
      <RegionFields form={form} isFirstRun={isFirstRun} />
      <FormField {...getFieldProps('defaultTaxRate')} keyboardType="decimal-pad" suffix="%" selectTextOnFocus />
      <LogoCard />
      <OptionalSection form={form} section="contact">
        <FormField {...getFieldProps('addressLines')} multiline autoCapitalize="words" />
        <FormField {...getFieldProps('phone', 'email')} keyboardType="phone-pad" autoComplete="tel" />
        <FormField
          {...getFieldProps('email')}
          keyboardType="email-address"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
      </OptionalSection>
      <OptionalSection form={form} section="tax">
        <FormField
          {...getFieldProps('taxNumber', 'taxLabel')}
          hint={isTaxNumberMalformed ? t('profile.hints.malformedTaxNumber') : undefined}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormField {...getFieldProps('taxLabel', 'defaultTaxNote')} autoCorrect={false} />
        <FormField {...getFieldProps('defaultTaxNote')} hint={t('profile.hints.defaultTaxNote')} multiline />
      </OptionalSection>
      <OptionalSection form={form} section="payment">
        <FormField {...getFieldProps('paymentInstructions')} hint={t('profile.hints.paymentInstructions')} multiline />
        <FormField
          {...getFieldProps('paymentTermsDays', 'estimateValidityDays')}
          keyboardType="number-pad"
          selectTextOnFocus
        />
        <FormField {...getFieldProps('estimateValidityDays')} keyboardType="number-pad" selectTextOnFocus />
      </OptionalSection>
      <OptionalSection form={form} section="documents">
        <DocumentStyleFields form={form} isFirstRun={isFirstRun} />
        <FormField {...getFieldProps('legalFooter')} hint={t('profile.hints.legalFooter')} multiline />
      </OptionalSection>
    </>
  );
}
