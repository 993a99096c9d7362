import { EMPTY_LAYOUT, formatLength, formatStyle, type Layout } from '../layout/block';
import { type Html, renderHtml } from '../layout/html';
import { COLORS } from '../theme';

/** The usual 21 mm of a company seal. */
export const SEAL_SIZE = 59;

interface ImageBox {
  width: number;
  height: number;
  align: 'left' | 'right';
}

/** Scales the image at `dataUri` to fit `box`, keeping its aspect ratio. */
export function createImage(dataUri: string | undefined, box: ImageBox): Layout {
  if (!dataUri) return EMPTY_LAYOUT;
  return (width) => {
    const css = formatStyle({
      width: Math.min(box.width, width),
      height: box.height,
      'object-fit': 'contain',
      'object-position': box.align,
      'margin-left': box.align === 'right' ? 'auto' : undefined,
    });
    return { html: renderHtml`<img alt="" src="${dataUri}" style="${css}">`, height: box.height };
  };
}

/** As `createImage`, on a white plate that keeps a dark or transparent image visible against a dark fill. */
export function createPlatedImage(dataUri: string | undefined, box: Omit<ImageBox, 'align'>): Layout {
  if (!dataUri) return EMPTY_LAYOUT;
  const css = formatStyle({
    'max-width': box.width,
    height: box.height,
    padding: 3,
    'border-radius': 6,
    background: COLORS.white,
    'object-fit': 'contain',
    'align-self': 'start',
  });
  return () => ({ html: renderHtml`<img alt="" src="${dataUri}" style="${css}">`, height: box.height });
}

/** A seal for the end of a line of text. It lies behind the text and covers about half of the last character. */
export function renderSealOverlay(dataUri: string): Html {
  const css = formatStyle({
    position: 'absolute',
    'z-index': '-1',
    left: '-0.5em',
    top: `calc(1em - ${formatLength(SEAL_SIZE * 0.64)})`,
    width: SEAL_SIZE,
    height: SEAL_SIZE,
    'object-fit': 'contain',
  });
  return renderHtml`<span style="position:relative"><img alt="" src="${dataUri}" style="${css}"></span>`;
}
