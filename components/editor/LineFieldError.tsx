import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { FieldMessage } from '@/components/ui/FieldFrame';
import { useLocalization } from '@/context/LocalizationContext';
import type { LineItemFormValues } from '@/domain/forms/lineItem';
import { useIssueText } from '@/hooks/useIssueText';
import type { LineItemForm } from '@/hooks/useLineItemEditor';

interface LineFieldErrorProps {
  control: LineItemForm['control'];
  name: keyof LineItemFormValues;
  label: string;
}

/** The error of a field that shares its row with others, at full width and with the field's name. */
export function LineFieldError({ control, name, label }: LineFieldErrorProps): ReactNode {
  const { t } = useLocalization();
  const message = useIssueText(useFormState({ control, name }).errors[name]?.message);
  return <FieldMessage error={message && t('editor.item.fieldError', { field: label, message })} />;
}
