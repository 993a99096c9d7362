import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { FormField } from '@/components/ui/FormField';
import { Section } from '@/components/ui/Section';
import { useLocalization } from '@/context/LocalizationContext';
import { DOCUMENT_KINDS, type DocumentKind } from '@/domain/document';
import { numberingSchema } from '@/domain/forms/numbering';
import { formatDocumentNumber } from '@/domain/numbering';
import type { NumberingForm } from '@/hooks/useNumberingForm';

function CounterFields({ form, kind }: { form: NumberingForm; kind: DocumentKind }): ReactNode {
  const { t } = useLocalization();
  const { data: counter } = numberingSchema.shape[kind].safeParse(useWatch({ control: form.control, name: kind }));
  return (
    <Section title={t(`settings.numbering.${kind}`)}>
      <FormField
        control={form.control}
        name={`${kind}.prefix`}
        label={t(`settings.numbering.${kind}Prefix`)}
        autoCapitalize="characters"
        autoCorrect={false}
        onNext={() => form.setFocus(`${kind}.nextNumber`)}
      />
      <FormField
        control={form.control}
        name={`${kind}.nextNumber`}
        label={t(`settings.numbering.${kind}NextNumber`)}
        hint={counter && t('settings.numbering.example', { number: formatDocumentNumber(counter) })}
        keyboardType="number-pad"
        selectTextOnFocus
        onNext={kind === 'estimate' ? () => form.setFocus('invoice.prefix') : undefined}
      />
    </Section>
  );
}

/** The prefix and next number of estimates and of invoices, each with the number that it gives. */
export function NumberingFields({ form }: { form: NumberingForm }): ReactNode {
  return DOCUMENT_KINDS.map((kind) => <CounterFields key={kind} form={form} kind={kind} />);
}
