import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { numberingSchema, type NumberingFormValues } from '@/domain/forms/numbering';
import type { Numbering } from '@/domain/numbering';

export type NumberingForm = UseFormReturn<NumberingFormValues, unknown, Numbering>;

export function useNumberingForm(defaultValues: NumberingFormValues): NumberingForm {
  return useForm({ defaultValues, resolver: zodResolver(numberingSchema) });
}
