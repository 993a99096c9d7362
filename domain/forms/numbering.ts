import { z } from 'zod';

import type { Numbering } from '../numbering';
import { createIntegerField, createTextField, LIMITS } from './fields';

const counterSchema = z.object({
  prefix: createTextField(LIMITS.prefix),
  nextNumber: createIntegerField(1, LIMITS.nextNumber),
});

export const numberingSchema = z.object({ estimate: counterSchema, invoice: counterSchema });

export type NumberingFormValues = z.input<typeof numberingSchema>;

export function toNumberingFormValues({ estimate, invoice }: Numbering): NumberingFormValues {
  return {
    estimate: { prefix: estimate.prefix, nextNumber: String(estimate.nextNumber) },
    invoice: { prefix: invoice.prefix, nextNumber: String(invoice.nextNumber) },
  };
}
