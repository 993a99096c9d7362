// Renders the app icons and the splash image from assets/mark.svg.
import { readFileSync } from 'node:fs';

import palette from '@/components/ui/palette.json';

import { launchChromium } from '../printing/chromium';

const IMAGE_SIDE = 1024;
const HIDE_DISC = 'svg > circle:first-child { display: none }';
// Android tints the opaque pixels of a themed icon, so the light fills become transparent and the strokes stay.
const KEEP_STROKES = `svg g path { stroke: #000 } body > svg { filter: url(#dark-to-opaque) }`;
const DARK_TO_OPAQUE_FILTER = `<div><svg width="0" height="0"><filter id="dark-to-opaque" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 0  0 0 0 0 0  0 0 0 0 0  -1.5 0 0 1.2 0" /></filter></svg></div>`;

/** `markWidth` is a percentage of the image's side. Android masks all but the central 61% of an adaptive icon. */
const IMAGES = [
  { name: 'icon', markWidth: 92, css: `${HIDE_DISC} body { background: ${palette.light.primary} }` },
  { name: 'adaptive-icon', markWidth: 62, css: HIDE_DISC },
  { name: 'monochrome-icon', markWidth: 62, css: `${HIDE_DISC} ${KEEP_STROKES}` },
  { name: 'splash', markWidth: 100, css: '' },
];

async function renderIcons(): Promise<void> {
  const mark = readFileSync('assets/mark.svg', 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: IMAGE_SIDE, height: IMAGE_SIDE } });
  for (const { name, markWidth, css } of IMAGES) {
    await page.setContent(`<!doctype html><style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      body > svg { width: ${markWidth}% } div { position: absolute } ${css}
    </style>${mark}${DARK_TO_OPAQUE_FILTER}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
