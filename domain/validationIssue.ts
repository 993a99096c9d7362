/** The keys of the `validation` messages. */
export type IssueKey =
  | 'ambiguousNumber'
  | 'depositTooLarge'
  | 'futureDate'
  | 'integerRange'
  | 'invalidCountry'
  | 'invalidCurrency'
  | 'invalidDate'
  | 'invalidEmail'
  | 'invalidNumber'
  | 'negativeNumber'
  | 'noDecimals'
  | 'notAnAmount'
  | 'notAPercentage'
  | 'notPositive'
  | 'percentRange'
  | 'required'
  | 'tooLong'
  | 'tooManyDecimals'
  | 'tooManyDigits'
  | 'tooManyLineItems'
  | 'totalTooLarge';

export type IssueValues = Record<string, string | number>;

/** Encodes a key of the `validation` messages and its values as a zod issue's message, such as `tooLong|{"count":80}`. */
export function createIssueMessage(key: IssueKey, values?: IssueValues): string {
  return values ? `${key}|${JSON.stringify(values)}` : key;
}

export function parseIssueMessage(message: string): { key: IssueKey; values: IssueValues } {
  const separatorIndex = message.indexOf('|');
  if (separatorIndex === -1) return { key: message as IssueKey, values: {} };
  return { key: message.slice(0, separatorIndex) as IssueKey, values: JSON.parse(message.slice(separatorIndex + 1)) };
}
