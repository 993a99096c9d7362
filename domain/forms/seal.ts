import { z } from 'zod';

import { createRequiredTextField, LIMITS } from './fields';

export const SEAL_SHAPES = ['round', 'square'] as const;

export type SealShape = (typeof SEAL_SHAPES)[number];

export const sealSchema = z.object({ text: createRequiredTextField(LIMITS.sealText), shape: z.enum(SEAL_SHAPES) });
