/** An exact, non-negative decimal with `.` as its separator and no grouping, such as `"1250.5"`. */
export type DecimalString = string;

/** A local calendar date as `YYYY-MM-DD`. It has no time zone and never moves with one. */
export type CalendarDate = string;

/** An instant as an ISO 8601 string in UTC, such as `"2027-03-31T23:30:00.000Z"`. */
export type Timestamp = string;

/** An ISO 4217 code, such as `"EUR"`. */
export type CurrencyCode = string;

/** An ISO 3166-1 alpha-2 code, such as `"FR"`. */
export type CountryCode = string;
