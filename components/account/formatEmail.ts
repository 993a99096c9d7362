const ZERO_WIDTH_SPACE = '\u200b';

/** Lets a line break before each `@` and `.` of `email`, so that a long address does not break mid-word. For display only. */
export function formatEmail(email: string): string {
  return email.replace(/[@.]/g, `${ZERO_WIDTH_SPACE}$&`);
}
