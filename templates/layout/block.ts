import { type Html, renderHtml } from './html';

/** Every length is in units of 1/595 of the page's width, which is one point on A4. */
export const PAGE_WIDTH = 595;

/** One HTML element and an upper estimate of its height. */
export interface Block {
  html: Html;
  height: number;
}

/** Content that can be laid out at any `width`. */
export type Layout = (width: number) => Block;

/** A layout with no content. Stacks and pages leave it out, along with the gap next to it. */
export const EMPTY_LAYOUT: Layout = () => ({ html: renderHtml`<div></div>`, height: 0 });

export function hasContent(block: Block): boolean {
  return block.height > 0;
}

export function sumLengths(lengths: number[]): number {
  return lengths.reduce((sum, length) => sum + length, 0);
}

/** Converts `length` to a share of the page's width, so a page has the same proportions at every layout width. */
export function formatLength(length: number): string {
  return `${Math.round((length / PAGE_WIDTH) * 100_000) / 1000}cqw`;
}

/** CSS values by property. Numbers are lengths, and undefined values are left out. */
export type Declarations = Record<string, string | number | undefined>;

export function formatStyle(declarations: Declarations): string {
  return Object.entries(declarations)
    .filter(([, value]) => value !== undefined)
    .map(([property, value]) => `${property}:${typeof value === 'number' ? formatLength(value) : value}`)
    .join(';');
}
