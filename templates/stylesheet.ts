import { INTER_SUBSETS } from '@/assets/fonts/inter.generated';
import type { PrintableDocument } from '@/domain/document';

import { formatLength } from './layout/block';
import { type Html, renderHtml } from './layout/html';
import { COLORS, type Theme } from './theme';

/** The share of the paper's height that a printed page block takes. The rest absorbs a printer's rounding. */
export const PRINTED_HEIGHT_RATIO = 0.97;

// Family names are unquoted, because values in the style sheet are HTML-escaped like any other.
const FONT_FAMILIES = {
  sans: { default: 'Inter, sans-serif', japanese: 'Inter, Hiragino Sans, Noto Sans CJK JP, sans-serif' },
  serif: { default: 'ui-serif, Noto Serif, serif', japanese: 'Hiragino Mincho ProN, Noto Serif CJK JP, serif' },
};

/** Covers the Inter subsets, so that a run of Japanese or Thai is not shaped with Inter first. */
const INTER_UNICODE_RANGE = 'U+0-36F, U+1E00-22FF';

const FONT_FACES = Object.entries(INTER_SUBSETS).map(
  ([weight, data]) => renderHtml`
@font-face { font-family: Inter; font-weight: ${weight}; font-display: swap; unicode-range: ${INTER_UNICODE_RANGE};
  src: url(data:font/woff2;base64,${data}) }`,
);

/** Han characters have regional forms, and `lang="en"` selects none, so a business in Japan names Japan's fonts. */
function getFontFamily({ language, snapshot }: PrintableDocument, theme: Theme): string {
  const families = FONT_FAMILIES[theme.typeface];
  const isEnglishInJapan = language === 'en' && snapshot.issuer.country === 'JP';
  return language === 'ja' || isEnglishInJapan ? families.japanese : families.default;
}

/**
 * The preview is laid out wide and scaled down, which keeps hairlines thin, to a gutter of about 16 px. A WebView does
 * that by its viewport. A narrow frame, which ignores the viewport, does it by a transform.
 */
export function renderStylesheet(document: PrintableDocument, theme: Theme, paperHeight: number): Html {
  return renderHtml`<style>${FONT_FACES}
@page { margin: 0 }
* { box-sizing: border-box; margin: 0; min-width: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact }
html { color: ${COLORS.text}; font-family: ${getFontFamily(document, theme)}; text-rendering: geometricPrecision;
  -webkit-text-size-adjust: none; text-size-adjust: none }
img { display: block }
p { white-space: pre-line; overflow-wrap: break-word }
.sheet { container-type: inline-size }
.sheet + .sheet { break-before: page }
.page { position: relative; z-index: 0; display: flex; flex-direction: column; justify-content: space-between;
  min-height: ${formatLength(paperHeight * PRINTED_HEIGHT_RATIO)}; padding: 0 ${formatLength(theme.margin)} }
.filled { position: relative; z-index: 0 }
.filled > svg { position: absolute; z-index: -1; top: 0; left: 0; width: 100%; height: 100% }
.watermark { position: absolute; top: 40%; left: 0; right: 0; text-align: center; font-weight: bold;
  font-size: ${formatLength(76)}; text-transform: uppercase; color: ${COLORS.red}; opacity: 0.14; transform: rotate(-24deg) }
@media screen {
  body { --gutter: 4.1vw; padding: calc(var(--gutter) / 4) var(--gutter) 0 }
  .sheet { margin-bottom: var(--gutter); overflow: hidden; background: ${COLORS.white}; border-radius: 14px;
    box-shadow: 0 2px 6px rgb(0 0 0 / 10%), 0 9px 27px rgb(0 0 0 / 14%) }
  .page { margin-bottom: ${formatLength(paperHeight * (1 - PRINTED_HEIGHT_RATIO))} }
}
@media screen and (max-width: 600px) {
  body { --gutter: 40px; position: absolute; width: 250%; transform: scale(0.4); transform-origin: 0 0 }
}
</style>`;
}
