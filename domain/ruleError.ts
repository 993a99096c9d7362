import type { IssueValues } from './validationIssue';

/** Each code is a key of the `errors` messages. */
export type RuleErrorCode =
  | 'actionNotAllowed'
  | 'clientNotFound'
  | 'clientsLocked'
  | 'documentChanged'
  | 'documentNotFound'
  | 'formatLocked'
  | 'invalidInput'
  | 'jobLimitReached'
  | 'jobNotFound'
  | 'lineItemRequired'
  | 'profileRequired'
  | 'taxNumberRequired'
  | 'unsavedChanges';

/** An action that the product's rules refuse. Nothing was written. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;
  readonly values: IssueValues;

  constructor(code: RuleErrorCode, values: IssueValues = {}, options?: ErrorOptions) {
    super(`action refused with code "${code}" and values ${JSON.stringify(values)}`, options);
    this.name = 'RuleError';
    this.code = code;
    this.values = values;
  }
}

export function isRuleError(error: unknown, code: RuleErrorCode): boolean {
  return error instanceof RuleError && error.code === code;
}
