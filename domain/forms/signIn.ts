import { z } from 'zod';

import { optionalEmailField, rejectValue } from './fields';

export const signInEmailSchema = z.object({
  email: optionalEmailField.transform((email, context) => email?.toLowerCase() ?? rejectValue(context, 'required')),
});

export type SignInEmailFormValues = z.input<typeof signInEmailSchema>;
