import { useLocalization } from '@/context/LocalizationContext';
import { parseIssueMessage } from '@/domain/validationIssue';
import type { MessageKey } from '@/locales/catalog';

/** Translates the message of a form schema's validation issue. */
export function useIssueText(issueMessage: string | undefined): string | undefined {
  const { t } = useLocalization();
  if (!issueMessage) return undefined;
  const { key, values } = parseIssueMessage(issueMessage);
  return t(`validation.${key}` as MessageKey, values);
}
