import type { RuleErrorCode } from '@/domain/ruleError';

export const errors = {
  actionNotAllowed: "The job's status no longer allows this. Open the job to see what you can do.",
  clientNotFound: 'This client was deleted. Go back to the client list.',
  clientsLocked: 'Saved clients are part of Siteslip Pro. Subscribe, or type the client into the job.',
  documentChanged: 'The document changed while its PDF was being made. Share it again.',
  documentNotFound: 'This document no longer exists. Open the job to see its documents.',
  formatLocked: 'This format is part of Siteslip Pro. Subscribe, or choose a free format.',
  invalidInput: 'Some details could not be saved. Check them and try again.',
  jobLimitReached: 'The free plan allows %{limit} active jobs. Complete or cancel one, or get Siteslip Pro.',
  jobNotFound: 'This job was deleted. Go back to your jobs.',
  lineItemRequired: 'Add at least one line item first.',
  profileRequired: 'Set up your business profile first.',
  taxNumberRequired: 'This format needs your tax number. Add it to your business profile.',
} satisfies Record<RuleErrorCode, string>;
