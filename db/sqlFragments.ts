import { and, between, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { DateRange } from '@/domain/period';
import { getSearchTerms, hasOptionalSpaces, listSpellings } from '@/domain/search';

/** `instr` has no wildcards to escape. */
function matchText(column: SQLWrapper, text: string): SQL {
  return sql`instr(${column}, ${text}) > 0`;
}

/** `山田太郎` matches `山田 太郎`. Testing the first character spares most rows the removal of their spaces. */
function matchTerm(column: SQLWrapper, term: string): SQL | undefined {
  if (!hasOptionalSpaces(term)) return matchText(column, term);
  const [firstCharacter = ''] = term;
  return and(matchText(column, firstCharacter), matchText(sql`replace(${column}, ' ', '')`, term));
}

/** Matches rows whose normalized `column` contains every word of `query`. */
export function matchSearch(column: SQLWrapper, query = ''): SQL | undefined {
  return and(
    ...getSearchTerms(query).map((term) => or(...listSpellings(term).map((spelling) => matchTerm(column, spelling)))),
  );
}

/** Matches the dates of `range`, both ends included. Without a range, it matches every row. */
export function matchDateRange(column: SQLWrapper, range: DateRange | undefined): SQL | undefined {
  return range && between(column, range.startDate, range.endDate);
}

/** The sum is read as text, because it can exceed the integers that a JavaScript number holds exactly. */
export function sumMinorUnits(expression: SQLWrapper): SQL<string> {
  return sql<string>`cast(coalesce(sum(${expression}), 0) as text)`;
}
