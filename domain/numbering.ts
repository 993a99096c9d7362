import type { DocumentKind } from './document';

export interface Counter {
  prefix: string;
  nextNumber: number;
}

export type Numbering = Record<DocumentKind, Counter>;

export const DEFAULT_NUMBERING: Numbering = {
  estimate: { prefix: 'EST-', nextNumber: 1 },
  invoice: { prefix: 'INV-', nextNumber: 1 },
};

export function formatDocumentNumber({ prefix, nextNumber }: Counter): string {
  return prefix + String(nextNumber).padStart(4, '0');
}

/** Advances `counter` past every number for which `isIssued` is true. */
export function skipIssuedNumbers(counter: Counter, isIssued: (documentNumber: string) => boolean): Counter {
  let { nextNumber } = counter;
  while (isIssued(formatDocumentNumber({ prefix: counter.prefix, nextNumber }))) nextNumber += 1;
  return { prefix: counter.prefix, nextNumber };
}

/**
 * Returns the numbering after a restore. No counter is lowered, and a prefix that was chosen on this phone stays,
 * because it may be what keeps two phones' numbers apart.
 */
export function mergeNumbering(local: Numbering, restored: Numbering): Numbering {
  const mergeCounters = (kind: DocumentKind): Counter => ({
    prefix: local[kind].prefix === DEFAULT_NUMBERING[kind].prefix ? restored[kind].prefix : local[kind].prefix,
    nextNumber: Math.max(local[kind].nextNumber, restored[kind].nextNumber),
  });
  return { estimate: mergeCounters('estimate'), invoice: mergeCounters('invoice') };
}
