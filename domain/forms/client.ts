import { z } from 'zod';

import { normalizeTaxNumber } from '../taxNumber';
import { createOptionalTextField, createRequiredTextField, LIMITS, optionalEmailField } from './fields';

export const clientSchema = z.object({
  name: createRequiredTextField(LIMITS.name),
  company: createOptionalTextField(LIMITS.name),
  email: optionalEmailField,
  phone: createOptionalTextField(LIMITS.phone),
  address: createOptionalTextField(LIMITS.address),
  taxNumber: createOptionalTextField(LIMITS.taxNumber).transform((text) => text && normalizeTaxNumber(text)),
  notes: createOptionalTextField(LIMITS.longText),
});

export type ClientFormValues = z.input<typeof clientSchema>;
export type ClientInput = z.output<typeof clientSchema>;

/** Without `client`, returns an empty form. */
export function toClientFormValues(client: Partial<ClientInput> = {}): ClientFormValues {
  return {
    name: client.name ?? '',
    company: client.company ?? '',
    email: client.email ?? '',
    phone: client.phone ?? '',
    address: client.address ?? '',
    taxNumber: client.taxNumber ?? '',
    notes: client.notes ?? '',
  };
}
