import type { IssueKey } from '@/domain/validationIssue';

export const validation = {
  required: 'Fill in this field.',
  tooLong: 'Shorten this to %{max} characters or fewer.',
  invalidEmail: 'Enter an email address like name@example.com.',
  invalidCurrency: 'Choose a currency from the list.',
  invalidCountry: 'Choose a country from the list.',
  invalidDate: 'Choose a date from the calendar.',
  futureDate: 'Choose today or an earlier date.',
  invalidNumber: 'Enter a number, using digits only.',
  negativeNumber: 'Leave out the minus sign. To take money off, use a discount.',
  ambiguousNumber: 'Do you mean %{integer} or %{fraction}? Type it that way.',
  notPositive: 'Enter a number greater than 0.',
  noDecimals: 'Enter a whole amount. This currency has no decimals.',
  tooManyDecimals: { one: 'Use at most %{count} decimal place.', other: 'Use at most %{count} decimal places.' },
  tooManyDigits: 'Use at most %{max} digits.',
  integerRange: 'Enter a whole number from %{min} to %{max}.',
  percentRange: 'Enter a percentage from 0 to 100.',
  tooManyLineItems: 'A job can have up to %{max} items. Remove one, or split the job in two.',
  totalTooLarge: 'The total is too large. Check the quantities and prices.',
  depositTooLarge: 'Enter a deposit no larger than the total.',
} satisfies Record<IssueKey, unknown>;
