import { z } from 'zod';

import { optionalEmailField, rejectValue } from './fields';

export const signInEmailSchema = z.object({
  email: optionalEmailField.transform((email, context) => email?.toLowerCase() ?? rejectValue(context, 'required')),
});

export const SIGN_IN_CODE_LENGTH = 6;

const COMPLETE_CODE = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}(?!\\d)`);

/** Returns the code's digits so far, from text that may be full-width, spaced, or a pasted sentence. */
export function extractSignInCode(text: string): string {
  const normalized = text.normalize('NFKC');
  return normalized.match(COMPLETE_CODE)?.[0] ?? normalized.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
