/** Replaces each `%{name}` of `message` in one pass, so a placeholder inside a value stays as typed. */
export function fillPlaceholders(message: string, values: Record<string, unknown>): string {
  return message.replace(/%\{(\w+)\}/g, (_match, name: string) => String(values[name]));
}
