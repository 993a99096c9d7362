export type IssueValues = Record<string, string | number>;

/** Encodes a key of the `validation` messages and its values as a zod issue's message, such as `tooLong|{"max":80}`. */
export function createIssueMessage(key: string, values?: IssueValues): string {
  return values ? `${key}|${JSON.stringify(values)}` : key;
}

export function parseIssueMessage(message: string): { key: string; values: IssueValues } {
  const separatorIndex = message.indexOf('|');
  if (separatorIndex === -1) return { key: message, values: {} };
  return { key: message.slice(0, separatorIndex), values: JSON.parse(message.slice(separatorIndex + 1)) };
}
