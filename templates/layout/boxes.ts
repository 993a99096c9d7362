import {
  type Block,
  type Declarations,
  EMPTY_LAYOUT,
  formatLength,
  formatStyle,
  hasContent,
  type Layout,
  PAGE_WIDTH,
  sumLengths,
} from './block';
import { renderHtml } from './html';

const FALLBACK_SCALES = [0.8, 0.65, 0.5];

export interface Border {
  width: number;
  color: string;
  isDouble?: boolean;
}

export interface Borders {
  top?: Border;
  right?: Border;
  bottom?: Border;
  left?: Border;
}

export interface BoxStyle {
  /** As in CSS: the bottom defaults to the top, and the left to the right. */
  padding?: [top: number, right: number, bottom?: number, left?: number];
  borders?: Borders;
  /** A light background behind dark text. */
  tint?: string;
  /** A dark background behind light text. It is drawn as an image, so it prints even if backgrounds are dropped. */
  fill?: string;
  radius?: number;
  /** The space between children. */
  gap?: number;
  /** A box with a minimum height is drawn even when it has no content. */
  minHeight?: number;
  /** The size that the children's `em` lengths refer to. */
  fontSize?: number;
  role?: 'table' | 'row';
}

export interface Cell {
  content: Layout;
  /** Cells without a width share the remaining width equally. */
  width?: number;
}

export function createOutline(border: Border): Borders {
  return { top: border, right: border, bottom: border, left: border };
}

function getPadding({ padding = [0, 0] }: BoxStyle): [top: number, right: number, bottom: number, left: number] {
  const [top, right, bottom = top, left = right] = padding;
  return [top, right, bottom, left];
}

/** Returns the space that padding and borders take on each axis. */
export function getInsets(style: BoxStyle): { horizontal: number; vertical: number } {
  const [top, right, bottom, left] = getPadding(style);
  const { borders = {} } = style;
  return {
    horizontal: left + right + (borders.left?.width ?? 0) + (borders.right?.width ?? 0),
    vertical: top + bottom + (borders.top?.width ?? 0) + (borders.bottom?.width ?? 0),
  };
}

function formatBorder(border: Border | undefined): string | undefined {
  return border && `${formatLength(border.width)} ${border.isDouble ? 'double' : 'solid'} ${border.color}`;
}

function renderBox(children: Block[], contentHeight: number, style: BoxStyle, flowStyle: Declarations): Block {
  const css = formatStyle({
    padding: style.padding && getPadding(style).map(formatLength).join(' '),
    'border-top': formatBorder(style.borders?.top),
    'border-right': formatBorder(style.borders?.right),
    'border-bottom': formatBorder(style.borders?.bottom),
    'border-left': formatBorder(style.borders?.left),
    'border-radius': style.radius,
    'min-height': style.minHeight,
    background: style.tint,
    gap: style.gap,
    'font-size': style.fontSize,
    ...flowStyle,
  });
  const role = style.role ? renderHtml` role="${style.role}"` : '';
  const fillClass = style.fill ? renderHtml` class="filled"` : '';
  const fill = style.fill
    ? renderHtml`<svg aria-hidden="true"><rect width="100%" height="100%" fill="${style.fill}"/></svg>`
    : '';
  return {
    html: renderHtml`<div${role}${fillClass} style="${css}">${fill}${children.map((child) => child.html)}</div>`,
    height: Math.max(contentHeight + getInsets(style).vertical, style.minHeight ?? 0),
  };
}

function sumGaps(childCount: number, { gap = 0 }: BoxStyle): number {
  return gap * Math.max(childCount - 1, 0);
}

/** Stacks blocks that are already laid out at the box's inner width. */
export function stackBlocks(blocks: Block[], style: BoxStyle): Block {
  const contentHeight = sumLengths(blocks.map((block) => block.height)) + sumGaps(blocks.length, style);
  // Block layout is several times faster than nested flex or grid layout, so only a stack with gaps uses the latter.
  return renderBox(blocks, contentHeight, style, style.gap ? { display: 'flex', 'flex-direction': 'column' } : {});
}

/** Places `children` from top to bottom. A stack of empty children is empty. */
export function createStack(children: Layout[], style: BoxStyle = {}): Layout {
  return (width) => {
    const innerWidth = width - getInsets(style).horizontal;
    const blocks = children.map((child) => child(innerWidth)).filter(hasContent);
    return blocks.length > 0 || style.minHeight ? stackBlocks(blocks, style) : EMPTY_LAYOUT(width);
  };
}

/** Places `cells` from left to right, stretched to one height unless `align` is given. A row of empty cells is empty. */
export function createRow(cells: Cell[], style: BoxStyle & { align?: 'start' | 'center' | 'end' } = {}): Layout {
  return (width) => {
    const fixedWidth = sumLengths(cells.map((cell) => cell.width ?? 0)) + sumGaps(cells.length, style);
    const sharedWidth = (width - getInsets(style).horizontal - fixedWidth) / cells.filter((cell) => !cell.width).length;
    const blocks = cells.map((cell) => cell.content(cell.width ?? sharedWidth));
    if (!blocks.some(hasContent)) return EMPTY_LAYOUT(width);
    return renderBox(blocks, Math.max(...blocks.map((block) => block.height)), style, {
      display: 'grid',
      'grid-template-columns': cells.map((cell) => (cell.width ? formatLength(cell.width) : '1fr')).join(' '),
      'align-items': style.align,
    });
  };
}

/** Places `children` in columns of equal width. An empty child gets no column. */
export function createColumns(children: Layout[], gap: number): Layout {
  return (width) => {
    const cells = children.filter((child) => hasContent(child(width))).map((content) => ({ content }));
    return createRow(cells, { gap })(width);
  };
}

export function createSpacer(height: number): Layout {
  return createStack([], { minHeight: height });
}

/** Extends `content` over the page's side margins. */
export function createBleed(content: Layout, margin: number): Layout {
  return (width) => {
    const { html, height } = content(width + 2 * margin);
    const css = formatStyle({ 'margin-left': -margin, 'margin-right': -margin });
    return { html: renderHtml`<div style="${css}">${html}</div>`, height };
  };
}

/** Lays out `content` at the largest of `FALLBACK_SCALES` at which it fits `maxHeight`, unless it fits at full size. */
export function createHeightLimit(content: Layout, maxHeight: number): Layout {
  return (width) => {
    let block = content(width);
    for (const scale of FALLBACK_SCALES) {
      if (block.height <= maxHeight) break;
      const { html, height } = content(width / scale);
      // Lengths are shares of the nearest container's width, so a narrower container scales everything inside it.
      const containerCss = formatStyle({ 'container-type': 'inline-size', width: PAGE_WIDTH * scale });
      const contentCss = formatStyle({ width: width / scale });
      block = {
        html: renderHtml`<div style="${containerCss}"><div style="${contentCss}">${html}</div></div>`,
        height: height * scale,
      };
    }
    return block;
  };
}
