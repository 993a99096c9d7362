import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { type Browser, chromium } from '@playwright/test';

import { PAPER_DIMENSIONS, type PaperSize } from '@/domain/paper';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const POINTS_PER_INCH = 72;

/** Returns the executable that `CHROMIUM_PATH` names, or the first Chromium on `PATH`. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  const executablePath = candidatePaths.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium was not found: add it to PATH or set CHROMIUM_PATH to its executable');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromium() });
}

/**
 * Prints `html` as the phone does: no margins, no scripts and no network.
 * A `scale` above 1 narrows the layout width; 794 / 744 gives the width at which iOS lays out A4.
 */
export async function printHtmlToPdf(browser: Browser, html: string, paperSize: PaperSize, scale = 1): Promise<Buffer> {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ width: `${width / POINTS_PER_INCH}in`, height: `${height / POINTS_PER_INCH}in`, scale });
  } finally {
    await page.close();
  }
}
