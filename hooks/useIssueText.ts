import { useLocalization } from '@/context/LocalizationContext';
import { parseIssueMessage } from '@/domain/validationIssue';

/** Translates the message of a form schema's validation issue. */
export function useIssueText(issueMessage: string | undefined): string | undefined {
  const { t } = useLocalization();
  if (!issueMessage) return undefined;
  const { key, values } = parseIssueMessage(issueMessage);
  return t(`validation.${key}`, values);
}
