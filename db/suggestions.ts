import { and, desc, eq, lt, notInArray, type SQL } from 'drizzle-orm';

import type { CurrencyCode, DecimalString } from '@/domain/primitives';
import { normalizeSearchText } from '@/domain/search';

import type { Database } from './database';
import { lineItems } from './schema';
import { matchSearch } from './sqlFragments';

const DEFAULT_SUGGESTION_COUNT = 4;

export interface LineSuggestion {
  description: string;
  unit: string;
  /** Null when the line was only used in other currencies. */
  unitPrice: DecimalString | null;
  taxRate: DecimalString;
}

type UsedLine = typeof lineItems.$inferSelect;

function findLatestLine(database: Database, condition: SQL | undefined): UsedLine | undefined {
  return database.select().from(lineItems).where(condition).orderBy(desc(lineItems.id)).limit(1).get();
}

function toSuggestion(database: Database, line: UsedLine, currency: CurrencyCode): LineSuggestion {
  const pricedLine =
    line.currency === currency
      ? line
      : findLatestLine(database, and(eq(lineItems.searchText, line.searchText), eq(lineItems.currency, currency)));
  const { description, unit, taxRate } = pricedLine ?? line;
  return { description, unit, taxRate, unitPrice: pricedLine?.unitPrice ?? null };
}

/**
 * Returns the most recently used distinct descriptions that contain `query`, those that start with it first.
 * Each lookup resumes where the previous one stopped, so together they scan `line_items` at most once.
 */
export function listLineSuggestions(
  database: Database,
  query: string,
  currency: CurrencyCode,
  limit = DEFAULT_SUGGESTION_COUNT,
): LineSuggestion[] {
  const lines: UsedLine[] = [];
  while (lines.length < limit) {
    const previousLine = lines.at(-1);
    const foundTexts = lines.map(({ searchText }) => searchText);
    const line = findLatestLine(
      database,
      and(
        matchSearch(lineItems.searchText, query),
        previousLine && and(lt(lineItems.id, previousLine.id), notInArray(lineItems.searchText, foundTexts)),
      ),
    );
    if (!line) break;
    lines.push(line);
  }
  const prefix = normalizeSearchText(query);
  return [
    ...lines.filter(({ searchText }) => searchText.startsWith(prefix)),
    ...lines.filter(({ searchText }) => !searchText.startsWith(prefix)),
  ].map((line) => toSuggestion(database, line, currency));
}
