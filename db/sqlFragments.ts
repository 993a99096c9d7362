import { and, between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import { getSearchTerms } from '@/domain/search';

/** Matches rows whose normalized `column` contains every word of `query`. `instr` has no wildcards to escape. */
export function matchSearch(column: SQLWrapper, query = ''): SQL | undefined {
  return and(...getSearchTerms(query).map((term) => sql`instr(${column}, ${term}) > 0`));
}

/** Matches the dates of `range`, both ends included. Without a range, it matches every row. */
export function matchDateRange(column: SQLWrapper, range: DateRange | undefined): SQL | undefined {
  return range && between(column, range.startDate, range.endDate);
}

/** The sum is read as text, because it can exceed the integers that a JavaScript number holds exactly. */
export function sumMinorUnits(expression: SQLWrapper): SQL<string> {
  return sql<string>`cast(coalesce(sum(${expression}), 0) as text)`;
}
