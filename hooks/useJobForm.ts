import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { useLocalization } from '@/context/LocalizationContext';
import { createJobSchema, type JobFormValues, type JobInput } from '@/domain/forms/job';

export type JobForm = UseFormReturn<JobFormValues, unknown, JobInput>;

export const CLIENT_DETAIL_FIELDS = [
  'clientEmail',
  'clientPhone',
  'clientCompany',
  'clientAddress',
  'clientTaxNumber',
] as const;
const PAYMENT_FIELDS = ['depositAmount', 'paymentTermsDays', 'taxNote'] as const;

/** From the top of the screen down. */
const TEXT_FIELDS = [
  'title',
  'clientName',
  ...CLIENT_DETAIL_FIELDS,
  'siteAddress',
  'notes',
  ...PAYMENT_FIELDS,
] as const;

type TextFieldName = (typeof TEXT_FIELDS)[number];

export interface JobFormState {
  form: JobForm;
  isClientExpanded: boolean;
  isPaymentExpanded: boolean;
  setIsClientExpanded(isExpanded: boolean): void;
  setIsPaymentExpanded(isExpanded: boolean): void;
  /** Expands the field's section and focuses it, which scrolls it into view. */
  revealField(name: TextFieldName): void;
  revealFirstError(errors: FieldErrors<JobFormValues>): void;
}

/** The job's form, and which of its collapsible sections are expanded. */
export function useJobForm(defaultValues: JobFormValues): JobFormState {
  const { decimalSeparator } = useLocalization();
  const resolver = useMemo(() => zodResolver(createJobSchema(decimalSeparator)), [decimalSeparator]);
  const form = useForm({ defaultValues, resolver, shouldFocusError: false });
  const [isClientExpanded, setIsClientExpanded] = useState(false);
  const [isPaymentExpanded, setIsPaymentExpanded] = useState(
    defaultValues.depositAmount !== '' || defaultValues.paymentTermsDays !== '',
  );
  const [focusRequest, setFocusRequest] = useState<{ name: TextFieldName } | null>(null);
  const { setFocus } = form;

  // A field in a collapsed section exists only after the render that expands it.
  useEffect(() => {
    if (focusRequest) setFocus(focusRequest.name);
  }, [focusRequest, setFocus]);

  function revealField(name: TextFieldName): void {
    if (CLIENT_DETAIL_FIELDS.some((field) => field === name)) setIsClientExpanded(true);
    if (PAYMENT_FIELDS.some((field) => field === name)) setIsPaymentExpanded(true);
    setFocusRequest({ name });
  }

  function revealFirstError(errors: FieldErrors<JobFormValues>): void {
    const name = TEXT_FIELDS.find((field) => errors[field]);
    if (name) revealField(name);
  }

  return {
    form,
    isClientExpanded,
    isPaymentExpanded,
    setIsClientExpanded,
    setIsPaymentExpanded,
    revealField,
    revealFirstError,
  };
}
